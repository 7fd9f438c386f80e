import { useLayoutEffect, useState } from 'react';
import { press } from '../../testing/gestures';
import { renderScreen } from '../../testing/render';
import { Button } from '../Button';
import { PickerButton } from './PickerButton';

// As the iOS picker does, it turns back whenever `value` is not where the finger left it.
function NativeWheel({ value, onChange, onTurnBack }) {
  const [position, setPosition] = useState(value);
  useLayoutEffect(() => {
    if (position !== value) onTurnBack();
  });
  return <Button title="Turn" onPress={() => [onChange(value + 1), setPosition(value + 1)]} />;
}

test('a wheel stays where it is turned, and only Done picks that', async () => {
  const [onPick, onTurnBack] = [jest.fn(), jest.fn()];
  const wheel = (value, onChange) => <NativeWheel {...{ value, onChange, onTurnBack }} />;
  await renderScreen(() => (
    <PickerButton label="Size" icon="paw" initial={1} renderWheel={wheel} onPick={onPick} />
  ));
  for (const name of ['Size', 'Turn', 'Cancel', 'Size', 'Done', 'Size', 'Turn', 'Done'])
    await press(name);

  expect(onTurnBack).not.toHaveBeenCalled();
  expect(onPick.mock.calls).toEqual([[1], [2]]);
});
