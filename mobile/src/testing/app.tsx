import { render, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../App';

/** Starts the whole app on what the device holds, at a link such as "reminders". */
export function launchApp(path) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `charityrun://${path}` : null);
  return render(<App />);
}

export async function tap(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}
