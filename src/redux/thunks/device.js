import { saveDeviceValues } from '../../db/device';
import { remembered } from '../slices/device';

/** Keeps values on this device alone. */
export const remember =
  (values) =>
  (dispatch, getState, { current }) =>
    current.account?.db.run(async (sql) => {
      await saveDeviceValues(sql, values);
      dispatch(remembered(values));
    });
