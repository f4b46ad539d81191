import { runAction } from './actions';
import { fakeApi } from './fake-api';
import { fakeSocketServer } from './fake-socket';

function setServerReachable(isReachable: boolean): Promise<void> {
  return runAction(() => {
    fakeApi.setReachable(isReachable);
    fakeSocketServer.setReachable(isReachable);
  });
}

export const disconnectNetwork = () => setServerReachable(false);
export const reconnectNetwork = () => setServerReachable(true);
