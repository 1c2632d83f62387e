import { setTimeZone } from './setTimeZone';

setTimeZone('UTC');

beforeEach(() => {
  // logError reports the failures that tests inject.
  jest.spyOn(console, 'info').mockImplementation();
});

afterEach(() => {
  setTimeZone('UTC');
});
