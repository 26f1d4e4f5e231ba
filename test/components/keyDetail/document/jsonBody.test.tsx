import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../support/renderApp';
import {
  pressButton,
  pressTab,
  submitField,
  typeText,
} from '../../../support/screenActions';
import { setUpJsonServer } from '../../../support/setUpServer';
import { openDocument } from './openDocument';

const server = setUpJsonServer();

async function openTree(json: string) {
  await server.run('JSON.SET', 'j', '$', json);
  await openDocument('j', { server });
}

async function openJson(json: string) {
  await openTree(json);
  await pressTab('Text');
}

it('saves an edit with every digit of its numbers', async () => {
  await openJson('{"id":9007199254740993}');
  await screen.findByDisplayValue('{\n  "id": 9007199254740993\n}');

  await typeText('Value', '{\n  "key": 9007199254740993\n}');
  await pressButton('Save');

  await screen.findByText('Value saved');
  expect(await server.run('JSON.GET', 'j')).toBe('{"key":9007199254740993}');
});

it('blocks the save of invalid JSON and shows its line and column', async () => {
  await openJson('{"a":1}');

  await typeText('Value', '{\n  "a": 1\n  "b": 2\n}');

  await screen.findByText('Line 3, column 3: expected a comma or }');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('formats and then minifies a draft', async () => {
  await openJson('{"a":1}');
  await typeText('Value', '{"a":   2}');

  await pressButton('Format');
  await screen.findByDisplayValue('{\n  "a": 2\n}');
  await pressButton('Minify');

  expect(await screen.findByDisplayValue('{"a":2}')).toBeOnTheScreen();
});

it('keeps the draft when another client changed the document', async () => {
  await openJson('{"a":1}');
  await typeText('Value', '{"a": 2}');
  await server.run('JSON.SET', 'j', '$', '{"a":3}');

  await pressButton('Save');
  await pressButton('Keep editing');

  expect(await screen.findByDisplayValue('{"a": 2}')).toBeOnTheScreen();
  expect(await server.run('JSON.GET', 'j')).toBe('{"a":3}');
});

it('shows every difference that Save mine would overwrite', async () => {
  const createJson = (title: string, stock: number) =>
    JSON.stringify({ title, text: 'x'.repeat(2000), stock });
  await openJson(createJson('a', 1));
  await typeText('Value', createJson('b', 1));
  await server.run('JSON.SET', 'j', '$.stock', '77');

  await pressButton('Save');

  await screen.findByText('2 differences');
  expect(screen.getByText('77')).toBeOnTheScreen();
});

it('moves the caret to an error', async () => {
  await openJson('{"a":1}');
  await typeText('Value', '[\n"😀" 2]');

  await pressButton('Go to it');

  expect(screen.getByLabelText('Value')).toHaveProp('selection', {
    start: 7,
    end: 7,
  });
});

it('collapses a branch of the tree', async () => {
  await openTree('{"regions":["eu-west"]}');
  await screen.findByText('"eu-west"');

  await pressButton(/^regions/);

  expect(screen.queryByText('"eu-west"')).toBeNull();
});

it('writes only the path of a value that is changed in the tree', async () => {
  await openTree('{"qty":-3,"stock":1}');
  await pressButton(/^qty/);
  await typeText('Value', '3');
  await server.run('JSON.SET', 'j', '$.stock', '2');

  await pressButton('Save');

  await screen.findByText('Value saved');
  expect(await server.run('JSON.GET', 'j')).toBe('{"qty":3,"stock":2}');
});

it('adds a property', async () => {
  await openTree('{}');
  await pressButton('Actions for root');
  await pressButton('Add property');
  await typeText('Name', 'a.b');
  await pressTab('true');

  await pressButton('Save');

  await screen.findByText('Value saved');
  expect(await server.run('JSON.GET', 'j')).toBe('{"a.b":true}');
});

it('removes a property after a confirmation', async () => {
  await openTree('{"a":[1],"b":2}');
  await pressButton('Actions for a');
  await pressButton('Remove property');

  await pressButton('Remove');

  await screen.findByText('Property removed');
  expect(await server.run('JSON.GET', 'j')).toBe('{"b":2}');
});

describe('a document of 1 MB', () => {
  beforeEach(async () => {
    const items = Array.from({ length: 20_000 }, (_, id) => ({
      id,
      name: 'x'.repeat(30),
    }));
    await server.run('JSON.SET', 'j', '$', JSON.stringify({ items }));
    await renderApp({ server });
    await pressButton('j');
  });

  it('is browsed and changed by path', async () => {
    await pressButton(/^items/);
    await typeText('Go to index', '19999');
    await submitField('Go to index');
    await pressButton(/^19999/);
    await pressButton(/^name/);
    await typeText('Value', 'last');

    await pressButton('Save');

    await screen.findByText('"last"');
    expect(await server.run('JSON.GET', 'j', '$.items[19999].name')).toBe(
      '["last"]',
    );
  });

  it('mounts only its first lines after "Load full"', async () => {
    await pressButton('Load full');
    // The tabs are stable only once the document is decoded and its tree is shown.
    await screen.findByRole('tab', { name: 'Tree', selected: true });
    await screen.findByText(/20,?000 items/);
    await pressTab('Text');

    await screen.findByText('"id": 0,');
    expect(screen.getAllByText(/^\s*"id": \d+,$/).length).toBeLessThan(100);
  });
});

describe('a document too long to validate on each keystroke', () => {
  const text = `["${'x'.repeat(300_000)}"]`;

  beforeEach(async () => {
    await openJson(text);
    await pressButton('Edit');
  });

  it('is validated on Save, which then writes nothing', async () => {
    await typeText('Value', text.slice(0, -1));

    await pressButton('Save');

    await screen.findByText(/^Line 1, column/);
    expect(await server.run('JSON.GET', 'j')).toBe(text);
  });

  it('is saved if it is valid', async () => {
    await typeText('Value', text.replace('[', '[1, '));

    await pressButton('Save');

    await screen.findByText('Value saved');
    expect(await server.run('JSON.GET', 'j')).toBe(text.replace('[', '[1,'));
  });
});
