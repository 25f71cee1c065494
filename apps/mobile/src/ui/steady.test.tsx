import { fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect, useEffectEvent } from 'react';
import { Text } from 'react-native';

import { steady } from './steady';

test('a steady control draws again only for a new look, and still calls the latest handler', () => {
  const drawn: string[] = [];
  const Control = steady(function Control(props: { words: string[]; onPress: () => void }) {
    drawn.push(props.words.join(' '));
    return <Text onPress={props.onPress}>{props.words.join(' ')}</Text>;
  });
  const [first, latest] = [jest.fn(), jest.fn()];

  render(<Control words={['Bin', '1']} onPress={first} />);
  screen.rerender(<Control words={['Bin', '1']} onPress={latest} />);
  fireEvent.press(screen.getByText('Bin 1'));
  screen.rerender(<Control words={['Bin', '2']} onPress={latest} />);

  expect(drawn).toEqual(['Bin 1', 'Bin 2']);
  expect(first).not.toHaveBeenCalled();
  expect(latest).toHaveBeenCalledTimes(1);
});

test('an effect event inside it sees the latest props', () => {
  const read = jest.fn();
  const List = steady(function List({ crop }: { crop: string }) {
    const query = useEffectEvent(() => read(crop));
    useEffect(() => void query(), [crop]);
    return null;
  });

  render(<List crop="corn" />);
  screen.rerender(<List crop="wheat" />);

  expect(read.mock.calls).toEqual([['corn'], ['wheat']]);
});
