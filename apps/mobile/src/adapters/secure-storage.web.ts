// Browsers have no keychain. Credentials are in localStorage, which only this origin can read.
export { default as secureStorage } from '@react-native-async-storage/async-storage';
