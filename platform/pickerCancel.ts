import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** The system picker rejects when the user backs out, which is no failure. */
export const unlessCancelled = <Picked>(picking: Promise<Picked>): Promise<Picked | null> =>
  picking.catch(error => {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  });
