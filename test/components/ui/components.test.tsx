import { render, screen } from '@testing-library/react-native';
import { Form } from 'react-final-form';
import {
  Button,
  FormTextField,
  KeyName,
  markCode,
  RichText,
  showToast,
  TextField,
  ToastHost,
} from '../../../src/components/ui';
import { asBytes } from '../../../src/lib/bytes/byteString';
import { pressButton, typeText } from '../../support/screenActions';

test('RichText shows a marked value verbatim, whatever it contains', async () => {
  await render(<RichText>{`Delete ${markCode('<b>{{a}}*')}?`}</RichText>);
  expect(screen.getByText('Delete <b>{{a}}*?')).toBeOnTheScreen();
});

test('a database name in a sentence has a no-break space', async () => {
  await render(<RichText>Flush db 2?</RichText>);
  expect(screen.toJSON()?.children).toEqual(['Flush db\u00a02?']);
});

test('a marked value that resembles a database name keeps its space', async () => {
  await render(<RichText>{markCode('db 2')}</RichText>);
  expect(screen.getByText('db 2').children).toEqual(['db 2']);
});

test('KeyName escapes binary bytes', async () => {
  await render(<KeyName name={asBytes('rate:\x00\xff')} />);
  expect(screen.getByText('rate:\\x00\\xff')).toBeOnTheScreen();
});

test('a secret field is revealed by its button', async () => {
  await render(<TextField isSecret label="Password" />);
  await pressButton('Show Password');
  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

describe('FormTextField', () => {
  const renderForm = (onSubmit: (values: object) => void, error?: string) =>
    render(
      <Form
        initialValues={{ host: 'localhost' }}
        validate={() => ({ host: error })}
        onSubmit={onSubmit}
        render={({ form }) => (
          <>
            <FormTextField name="host" label="Host" />
            <Button label="Save" onPress={form.submit} />
          </>
        )}
      />,
    );

  test('submits an emptied field as an empty string', async () => {
    const onSubmit = jest.fn();
    await renderForm(onSubmit);
    await typeText('Host', '');
    await pressButton('Save');
    expect(onSubmit.mock.calls[0][0]).toEqual({ host: '' });
  });

  test('shows its validation error after a submit', async () => {
    await renderForm(jest.fn(), 'Enter a host.');
    await pressButton('Save');
    expect(await screen.findByText('Enter a host.')).toBeOnTheScreen();
  });
});

test('the action of a toast cannot be pressed twice', async () => {
  await render(<ToastHost />);
  showToast({ message: 'Deleted', action: { label: 'Undo', onPress() {} } });
  await pressButton('Undo');
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
