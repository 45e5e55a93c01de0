from sqlmodel import SQLModel

from callwrap.sync.schemas import RecordBatch

# Each collection of a batch is stored in the table with the same name.
RECORD_TABLES = [SQLModel.metadata.tables[name] for name in RecordBatch.model_fields]
