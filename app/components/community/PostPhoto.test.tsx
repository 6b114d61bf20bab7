import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import '../../locales/i18n';
import { PostPhoto } from './PostPhoto';

const FAILURE_TEXT = "The photo didn't load";

function reconnectNetwork() {
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
}

it.each([
  ['the connection returns', () => act(reconnectNetwork)],
  ['its row is recycled', () => screen.rerender(<PostPhoto source={{ uri: 'second.jpg' }} label="Photo" />)],
])('replaces a failed photo with a message until %s', (_name, triggerReload) => {
  render(<PostPhoto source={{ uri: 'first.jpg' }} label="Photo" />);
  fireEvent(screen.UNSAFE_getByType(Image), 'error');
  expect(screen.queryByText(FAILURE_TEXT)).not.toBeNull();

  triggerReload();
  expect(screen.queryByText(FAILURE_TEXT)).toBeNull();
});
