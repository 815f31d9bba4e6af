import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { queryClient } from '../api/queryClient';
import { useSnackbarStore } from '../components/overlays/snackbar';
import { STORAGE_PREFIX } from '../storage/keys';
import { evictStoredValues } from '../storage/storedValue';
import { useParentPinStore } from '../stores/parentPin';
import { closeSavedWordsStores } from '../stores/savedWords/registry';
import { useSessionStore } from '../stores/session';
import { apiMock, authMock } from './apiMock';
import { ACCOUNT_ID } from './factories';

// A file's first render loads modules, which can take longer than the default of one second.
configure({ asyncUtilTimeout: 10_000 });

// Garbage collection timers would keep the test process alive.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(async () => {
  apiMock.reset();
  authMock.reset();
  queryClient.clear();
  evictStoredValues(STORAGE_PREFIX);
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  useSnackbarStore.setState({ snackbar: null });
  useParentPinStore.setState(useParentPinStore.getInitialState());
  useSessionStore.setState({
    session: { accountId: ACCOUNT_ID, refreshToken: 'refresh-token' },
    accessToken: 'access-token',
  });
});

afterEach(() => closeSavedWordsStores());
