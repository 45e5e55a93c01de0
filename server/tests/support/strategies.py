from hypothesis import strategies as st

BOUNDARY_VALUES = [
    "",
    "\x00",
    "\ud800",
    "x" * 3000,
    "0001-01-01T00:00:00+14:00",
    "9999-12-31T23:59:59-12:00",
    "2999-12-31T23:59:59.999Z",
    "1970-01-01T00:00:00Z",
    "2027-02-30",
    "0000-01-01",
    "NaN",
    0,
    -1,
    2**31,
    2**63,
    10**400,
    1e308,
    5e-324,
    -0.0,
]

any_text = st.text(st.characters(exclude_categories=()))
scalars = st.one_of(
    st.sampled_from(BOUNDARY_VALUES),
    st.none(),
    st.booleans(),
    st.integers(),
    st.floats(),
    any_text,
    st.text(min_size=1, max_size=8).map(lambda local_part: f"{local_part}@example.com"),
    st.uuids().map(str),
    st.datetimes().map(lambda instant: f"{instant.isoformat()}Z"),
)
object_keys = st.sampled_from(["\x00", "\ud800"]) | any_text
json_values = scalars | st.recursive(
    scalars,
    lambda children: (
        st.lists(children, max_size=3) | st.dictionaries(object_keys, children, max_size=3)
    ),
    max_leaves=5,
)


def list_paths(value, path=()):
    """Yield the key path of `value` and of everything nested in it."""
    yield path
    if isinstance(value, dict | list):
        for key in value if isinstance(value, dict) else range(len(value)):
            yield from list_paths(value[key], (*path, key))


def replace_at_path(value, path, replacement):
    if not path:
        return replacement
    container = value.copy()
    container[path[0]] = replace_at_path(value[path[0]], path[1:], replacement)
    return container


@st.composite
def mutate_body(draw, valid_body):
    """Replace one value, so that most of the body passes validation and reaches the database."""
    path = draw(st.sampled_from(list(list_paths(valid_body))))
    return replace_at_path(valid_body, path, draw(json_values))
