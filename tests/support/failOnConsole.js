import { format } from 'node:util';

// A test that expects console output replaces the method with its own jest.spyOn mock.
const loggedMessages = [];

beforeEach(() => {
  for (const method of ['error', 'warn']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...values) => loggedMessages.push(format(...values)));
  }
});

afterEach(() => {
  expect(loggedMessages.splice(0)).toEqual([]);
});
