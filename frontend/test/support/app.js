import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { Platform } from 'react-native';
import { tokenStore } from '../../src/api/tokenStore';
import { App } from '../../src/App';

/** The server's clock starts at 08:00 in New York on this day, and every test shares it. */
export const TODAY = '2027-03-08';
export const TOMORROW = '2027-03-09';

const seed =
  (method) =>
  async (...args) =>
    (await axios.post(`${process.env.TEST_SEEDER_URL}/${method}`, args)).data;

// As in backend/test/support/world.js. A person is `{token, profile}`, and a family has `child`.
export const addCenter = seed('addCenter');
export const addParent = seed('addParent');
export const addFamily = seed('addFamily');
export const addStaff = seed('addStaff');

/** Calls the API as a person, and gives the body. */
export async function call({ token }, method, url, data) {
  const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
  return (await axios.request({ baseURL: process.env.TEST_API_URL, method, url, data, headers }))
    .data;
}

/** Holds and pays for the family's child, by default from 09:00 to 12:00 today. */
export async function book(family, center, choice) {
  const hours = { date: TODAY, start_time: '09:00', end_time: '12:00', ...choice };
  const held = await call(family, 'POST', '/bookings', {
    center_id: center.id,
    child_id: family.child.id,
    ...hours,
  });
  return (
    await call(family, 'POST', `/bookings/${held.id}/pay`, { payment_token: 'tok_test_approve' })
  ).booking;
}

/** Renders the whole app, signed in as a person if one is given. */
export async function openApp(person) {
  if (person) {
    await tokenStore.write(person.token);
    await AsyncStorage.setItem('dropcare.cache', JSON.stringify({ profile: person.profile }));
  }
  render(<App />);
  await screen.findAllByRole(/^(button|tab)$/);
}

/** Waits for a control to be there and enabled, and presses it. */
export async function tap(name, role = 'button') {
  fireEvent.press(await waitFor(() => screen.getByRole(role, { name, disabled: false })));
}

// A tab is a labelled button on iOS, and has a role of its own on Android.
export const openTab = (name) =>
  tap(new RegExp(`^${name}(, |$)`), Platform.OS === 'ios' ? 'button' : 'tab');

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
