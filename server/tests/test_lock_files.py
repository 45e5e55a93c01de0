from dev.settings import SERVER_DIRECTORY


def read_pins(file_name):
    lines = (SERVER_DIRECTORY / file_name).read_text().splitlines()
    return {line.split()[0] for line in lines if "==" in line}


def test_production_installs_the_tested_versions():
    assert read_pins("requirements-production.txt") < read_pins("requirements.txt")
