import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useActions } from '../../hooks/useActions';
import { useStore } from '../../hooks/useStore';
import { getFormChanges, isNewRecord } from '../../store/formEdits';

/**
 * Like `useStore`, but keeps the last result once `selector` returns null or undefined. An editor
 * selects its record with it, so that it stays open when another device deletes the record.
 */
export function useRetainedSelector(selector) {
  const value = useStore(selector);
  const [lastValue, setLastValue] = useState(value);
  if (value && value !== lastValue) {
    setLastValue(value);
  }
  return value ?? lastValue;
}

/**
 * The form of a stored `record`, or of a new record's first fields. `saveEdit(fields)` saves only
 * what the actor changed, on the record's latest version, and restores a deleted record. An action
 * with its own rules takes `buildEdit(fields)`. `getChanges(fields)` previews the changes.
 * @param {object} options Any other option goes to `useForm`.
 * @param {import('zod').ZodType} [options.schema] Parses the form's values into record fields.
 * @param {(record: object) => object} [options.getValues] Returns the form's initial values.
 */
export function useRecordForm(collection, record, { schema, getValues, ...formOptions }) {
  const { saveFormEdit } = useActions();
  const [initialRecord] = useState(record);
  const [defaultValues] = useState(() => getValues?.(record) ?? record);
  const storedRecord = useRetainedSelector((state) => state[collection][initialRecord.id]);
  const latestRecord = storedRecord ?? initialRecord;
  const form = useForm({ resolver: schema && zodResolver(schema), defaultValues, ...formOptions });
  const buildEdit = (fields) => ({ collection, initialRecord, fields });

  return {
    form,
    initialRecord,
    latestRecord,
    isNew: isNewRecord(initialRecord),
    buildEdit,
    getChanges: (fields) => getFormChanges(buildEdit(fields), latestRecord),
    saveEdit: (fields) => saveFormEdit(buildEdit(fields)),
  };
}
