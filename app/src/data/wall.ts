import { z } from 'zod';
import { reportError } from '../domain/services';
import { readJson, writeJson } from './storedJson';

const KEY = 'editor/lightWall';

/** Whether quilts hang on the light wall on this device. It never fails, so that it cannot keep a design from opening. */
export const readLightWall = async (): Promise<boolean> =>
  (await readJson(KEY, z.boolean()).catch(reportError)) === true;

export const storeLightWall = (isLight: boolean): void => void writeJson(KEY, isLight).catch(reportError);
