import { zodResolver } from '@hookform/resolvers/zod';
import { screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { createMoneySchema } from '../../src/components/form/fieldSchemas';
import { FormSheet } from '../../src/components/form/FormSheet';
import { MoneyField } from '../../src/components/form/MoneyField';
import { fillField, pressButton } from '../support/interactions';
import { renderScreen } from '../support/renderApp';

const schema = z.object({
  amountCents: createMoneySchema({ requiredMessage: 'Enter an amount.' }),
});

function AmountSheet(sheetProps) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { amountCents: '' } });
  return (
    <FormSheet title="Bump" form={form} {...sheetProps}>
      <MoneyField control={form.control} name="amountCents" label="Amount" />
    </FormSheet>
  );
}

async function renderAmountSheet({ typedText, onSave = jest.fn() } = {}) {
  const onClose = jest.fn();
  await renderScreen(<AmountSheet onSave={onSave} onClose={onClose} />);
  if (typedText) {
    await fillField('Amount', typedText);
  }
  return { onSave, onClose };
}

function rejectWithStorageError() {
  return Promise.reject(Object.assign(new Error('setMany failed'), { name: 'StorageWriteError' }));
}

describe('FormSheet', () => {
  test('saves the parsed values', async () => {
    const { onSave } = await renderAmountSheet({ typedText: '187,50' });

    await pressButton('Save');

    expect(onSave).toHaveBeenCalledWith({ amountCents: 18750 });
  });

  test('closes after a successful save', async () => {
    const { onClose } = await renderAmountSheet({ typedText: '14' });

    await pressButton('Save');

    expect(onClose).toHaveBeenCalled();
  });

  test('shows a field error for invalid input', async () => {
    await renderAmountSheet({ typedText: '1.2.3' });

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount like 187.50.');
  });

  test('stays open and shows an error when the storage is full', async () => {
    const { onClose } = await renderAmountSheet({
      typedText: '14',
      onSave: rejectWithStorageError,
    });

    await pressButton('Save');

    expect(
      screen.getByText(/Free up some space/, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });

  test('closes without asking when nothing changed', async () => {
    const { onClose } = await renderAmountSheet();

    await pressButton('Close');

    expect(onClose).toHaveBeenCalled();
  });

  test('stays open when the actor keeps editing a changed form', async () => {
    const { onClose } = await renderAmountSheet({ typedText: '14' });

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(onClose).not.toHaveBeenCalled();
  });

  test('closes when the actor discards a changed form', async () => {
    const { onClose } = await renderAmountSheet({ typedText: '14' });

    await pressButton('Close');
    await pressButton('Discard');

    expect(onClose).toHaveBeenCalled();
  });
});
