import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {setBrightnessAsync} from 'expo-brightness';
import {wholeApp} from '../../../../jest/wholeApp';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => 0.3,
  setBrightnessAsync: jest.fn(async () => {}),
}));

const {venue, holdCard, launch} = wholeApp();

const levelBecomes = level =>
  waitFor(() => expect(setBrightnessAsync).toHaveBeenLastCalledWith(level));
const press = async label =>
  fireEvent.press(await screen.findByLabelText(label));

test('the screen is bright for a ticket and for a called card, and only then', async () => {
  await holdCard(0);
  launch();
  await press('Tickets');
  await levelBecomes(1);
  await press(/^Your card, number/);
  await levelBecomes(0.3);

  await venue('next', 1);
  await levelBecomes(1);
  await venue('serve');
  await levelBecomes(0.3);
});
