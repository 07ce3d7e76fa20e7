// The real navigator, around screens that throw when told to.
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createElement} from 'react';
import {Navigator} from './Navigator';

const mockState = {isBroken: () => false, navigation: undefined};

function MockScreen({route, navigation}) {
  if (mockState.isBroken(route.name)) throw new Error('A fault in a screen');
  mockState.navigation = navigation;
  return require('react').createElement('View', {testID: route.name});
}

jest.mock('./vehicles/HomeScreen', () => ({HomeScreen: MockScreen}));
jest.mock(
  './laterScreens',
  () => new Proxy({}, {get: (_, name) => (/Screen$/.test(name) ? MockScreen : 'View')}),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const ROUTES = [
  'VehicleEditor',
  'VehicleDetail',
  'Catalog',
  'Calculator',
  'SaveAs',
  'Graph',
  'Geometry',
  'Help',
  'Settings',
];

const open = route => act(() => mockState.navigation.navigate(route, {calculatorId: 'coilSpring'}));
const leave = () => fireEvent.press(screen.getByTestId('leave-failure'));

beforeEach(() => {
  jest.useFakeTimers();
  // React reports every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test.each(ROUTES)('%s, if it throws, says so and leads back, and opens once mended', route => {
  mockState.isBroken = name => name === route;
  render(createElement(Navigator));
  open(route);
  expect(screen.getByTestId('failure')).toHaveTextContent(/could not be shown.*Go back/);

  leave();
  expect(screen.queryByTestId('failure')).toBeNull();
  expect(screen.getByTestId('Home')).toBeOnTheScreen();

  mockState.isBroken = () => false;
  open(route);
  expect(screen.getByTestId(route)).toBeOnTheScreen();
});

test('Home, which has nothing behind it, offers to try again', () => {
  mockState.isBroken = () => true;
  render(createElement(Navigator));
  expect(screen.getByTestId('failure')).toHaveTextContent(/Try again/);
  mockState.isBroken = () => false;
  leave();
  expect(screen.getByTestId('Home')).toBeOnTheScreen();
});
