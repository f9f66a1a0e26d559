import { onOtherTabWrite } from '../offline/device/otherTabs';
import { keepContractsFresh } from './contractStore';
import { forgetPoolSearch } from './poolStore';
import { keepPickerReady, watchChosenProperty } from './propertyStore';
import { listenForPush } from './pushStore';
import { keepFresh } from './refreshStore';
import { watchReconnection } from './submitStore';

const followOtherTabs = (workspace) =>
  onOtherTabWrite((key) => Promise.allSettled([workspace.takeIn(key)]));

/**
 * What runs for as long as somebody is signed in. Each takes the workspace and returns its own
 * `stop()`, which is awaited before any of the user's data is cleared.
 */
export const SESSION_SERVICES = [
  watchChosenProperty,
  keepFresh,
  listenForPush,
  keepPickerReady,
  keepContractsFresh,
  forgetPoolSearch,
  watchReconnection,
  followOtherTabs,
];
