import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AppContext, type AppContextValue } from '../../stores/app-context';
import { createToastStore } from '../../stores/toast-store';
import { Toast } from './toast';

test('a message that arrives while the keyboard is open appears above it', async () => {
  const toast = createToastStore();
  render(
    <AppContext value={{ stores: { toast } } as AppContextValue}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <Toast />
      </SafeAreaInsetsContext>
    </AppContext>,
  );
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));

  act(() => toast.setState({ message: 'Display name saved' }));
  expect(screen.root).toHaveStyle({ bottom: 384 });

  act(() => DeviceEventEmitter.emit('keyboardDidHide'));
  expect(screen.root).toHaveStyle({ bottom: 84 });
});
