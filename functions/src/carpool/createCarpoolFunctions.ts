import type {CloudFunctions, FunctionFactory} from '../runtime/FunctionFactory';
import {cancelCarpoolOffer} from './cancelCarpoolOffer';
import {cancelCarpoolSeat} from './cancelCarpoolSeat';
import {confirmCarpoolSeat} from './confirmCarpoolSeat';
import {createCarpoolOffer} from './createCarpoolOffer';
import {declineCarpoolSeat} from './declineCarpoolSeat';
import {requestCarpoolSeat} from './requestCarpoolSeat';
import {updateCarpoolOffer} from './updateCarpoolOffer';

export function createCarpoolFunctions(factory: FunctionFactory): CloudFunctions {
  return {
    createCarpoolOffer: factory.createCallable('createCarpoolOffer', createCarpoolOffer),
    updateCarpoolOffer: factory.createCallable('updateCarpoolOffer', updateCarpoolOffer),
    cancelCarpoolOffer: factory.createCallable('cancelCarpoolOffer', cancelCarpoolOffer),
    requestCarpoolSeat: factory.createCallable('requestCarpoolSeat', requestCarpoolSeat),
    cancelCarpoolSeat: factory.createCallable('cancelCarpoolSeat', cancelCarpoolSeat),
    confirmCarpoolSeat: factory.createCallable('confirmCarpoolSeat', confirmCarpoolSeat),
    declineCarpoolSeat: factory.createCallable('declineCarpoolSeat', declineCarpoolSeat),
  };
}
