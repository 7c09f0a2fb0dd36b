import { render, screen, userEvent } from '@testing-library/react-native';
import Bell from 'lucide-react-native/icons/bell';

import { Button } from './button';

test('a button ignores presses while it is loading', async () => {
  const onPress = jest.fn();
  render(<Button label="Subscribe" icon={Bell} onPress={onPress} />);
  await userEvent.press(screen.getByRole('button', { name: 'Subscribe' }));

  screen.rerender(<Button label="Subscribe" icon={Bell} onPress={onPress} isLoading />);
  await userEvent.press(screen.getByRole('button', { name: 'Subscribe', busy: true }));

  expect(onPress).toHaveBeenCalledTimes(1);
});
