import type {CloudFunctions, FunctionFactory} from '../runtime/FunctionFactory';
import {findCommune} from './findCommune';
import {searchAddresses} from './searchAddresses';

export function createAddressFunctions(factory: FunctionFactory): CloudFunctions {
  return {
    findCommune: factory.createCallable('findCommune', findCommune),
    searchAddresses: factory.createCallable('searchAddresses', searchAddresses),
  };
}
