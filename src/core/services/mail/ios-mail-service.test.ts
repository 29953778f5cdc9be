import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { isAvailableAsync } from 'expo-mail-composer';
import { iosMailService } from './ios-mail-service';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));
jest.mock('expo-mail-composer', () => ({ isAvailableAsync: jest.fn(async () => true) }));

it('is unavailable when the composer has no account', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValueOnce(false);
  await expect(iosMailService.isAvailable()).resolves.toBe(false);
});

it('opens the URL without encoding it again', async () => {
  await iosMailService.openUrl('mailto:a@example.com?body=5%25');
  expect(openURL).toHaveBeenCalledWith('mailto:a@example.com?body=5%25');
});

it('rejects when no app opens the URL', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('Unable to open URL'));
  await expect(iosMailService.openUrl('mailto:a@example.com')).rejects.toThrow('Unable to open');
});

it('copies plain text', async () => {
  await iosMailService.copyText('<b>5%</b>');
  expect(setStringAsync).toHaveBeenCalledWith('<b>5%</b>');
});
