import { act, screen } from '@testing-library/react-native';
import { useRouter } from 'expo-router';
import { z } from 'zod';
import { ApiError } from '@/api/api-error';
import { Button } from './button';
import { FormScreen } from './form-screen';
import { press, showScreen, type } from './test/show-screen';
import { TextField } from './text-field';
import { useSchemaForm } from './use-schema-form';

const named = z.object({ name: z.string().trim().min(1).max(10), unseen: z.string() });
const refusal = (message, field) => new ApiError({ status: 409, code: 'refused', message, field });

async function showForm({ save = jest.fn(), schema = named, language } = {}) {
  function NameForm() {
    const router = useRouter();
    const form = useSchemaForm(schema, { name: '', unseen: '' });
    const saveAndLeave = async (values) => {
      await save(values);
      router.back();
    };
    const submit = form.submit(save);

    return (
      <FormScreen title="Relative" form={form} submitLabel="Save" onSubmit={saveAndLeave}>
        <TextField control={form.control} name="name" label="Name" />
        <Button label="Leave" onPress={router.back} />
        <Button label="Double tap" onPress={() => Promise.all([submit(), submit()])} />
      </FormScreen>
    );
  }

  await showScreen(NameForm, { language });
  await type('Name', ' Carmen ');
  return save;
}

test('a form saves what its schema made of the typing', async () => {
  const save = await showForm();

  await press('Save');

  expect(save.mock.calls).toEqual([[{ name: 'Carmen', unseen: '' }]]);
});

test("bad input is explained in the user's language and not saved", async () => {
  const save = await showForm({ language: 'es' });

  await type('Name', 'María del Carmen');
  await press('Save');

  expect(await screen.findByText('Usa 10 caracteres como máximo.')).toBeOnTheScreen();
  expect(save).not.toHaveBeenCalled();
});

test('mending a field clears its error', async () => {
  await showForm();
  await type('Name', '');
  await press('Save');
  await screen.findByText('Fill this in.');

  await type('Name', 'Carmen');

  expect(screen.queryAllByRole('alert')).toEqual([]);
});

test.each([
  ['the whole form', []],
  ['a value with no field', ['unseen']],
])('an issue with %s is shown and stops the save', async (_subject, path) => {
  const save = await showForm({ schema: named.refine(() => false, { path, error: 'No good.' }) });

  await press('Save');

  expect(await screen.findByText('No good.')).toBeOnTheScreen();
  expect(save).not.toHaveBeenCalled();
});

test('a double tap saves once', async () => {
  const save = await showForm();

  await press('Double tap');

  expect(save).toHaveBeenCalledTimes(1);
});

test('a refusal that names a field is shown on that field', async () => {
  await showForm({ save: jest.fn().mockRejectedValue(refusal('That is taken.', 'name')) });

  await press('Save');

  expect(await screen.findByHintText('That is taken.')).toHaveAccessibleName('Name');
});

test('an unexpected failure gets a plain sentence and keeps the typing', async () => {
  await showForm({ save: jest.fn().mockRejectedValue(new TypeError('x is undefined')) });

  await press('Save');

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(' Carmen ');
});

test('a failed save can be tried again', async () => {
  await showForm({ save: jest.fn().mockRejectedValueOnce(refusal('Not now.')) });
  await press('Save');
  await screen.findByText('Not now.');

  await press('Save');

  expect(await screen.findByText('Open')).toBeOnTheScreen();
});

test('a save that fails after the screen was left still says so', async () => {
  const saving = Promise.withResolvers();
  await showForm({ save: () => saving.promise });
  await press('Save');
  await press('Leave');

  await act(async () => saving.reject(refusal('Not now.')));

  expect(await screen.findByRole('status')).toHaveTextContent('Not now.');
});

test('a saved form is left with no question', async () => {
  await showForm();

  await press('Save');

  expect(await screen.findByText('Open')).toBeOnTheScreen();
});

test('"Keep editing" stays on the form, with the typing', async () => {
  await showForm();

  await press('Leave');
  await press('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue(' Carmen ');
});

test('"Discard" leaves the form', async () => {
  await showForm();

  await press('Leave');
  await press('Discard');

  expect(await screen.findByText('Open')).toBeOnTheScreen();
});

test('leaving after a failed save still asks first', async () => {
  await showForm({ save: jest.fn().mockRejectedValue(refusal('Not now.')) });
  await press('Save');

  await press('Leave');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
