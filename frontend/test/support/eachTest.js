import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { tokenStore } from '../../src/api/tokenStore';

configure({ asyncUtilTimeout: 20_000 });

// Each test is a new install.
beforeEach(async () => {
  // Answers from a real server arrive when they will, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  await Promise.all([AsyncStorage.clear(), tokenStore.clear()]);
});
