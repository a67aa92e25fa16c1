export { View as default } from 'react-native';

export const DateTimePickerAndroid = { open: jest.fn(), dismiss: jest.fn() };
