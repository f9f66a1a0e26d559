import './randomValues';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { pause } from '../../utils/pause';
import { openPhotoFiles } from './photoFiles';
import { openRecords } from './records';

/** This phone, as a Workspace takes it. */
export const device = { storage: AsyncStorage, openRecords, openPhotoFiles, pause };
