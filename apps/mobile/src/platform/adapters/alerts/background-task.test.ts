import { backgroundTask } from './background-task';

const mockDefineTask = jest.fn();
const mockRegisterTask = jest.fn().mockResolvedValue(undefined);

jest.mock('expo-task-manager', () => ({
  defineTask: (...parameters: unknown[]) => mockDefineTask(...parameters),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: (...parameters: unknown[]) => mockRegisterTask(...parameters),
}));
beforeEach(() => jest.clearAllMocks());

test('register schedules the defined task hourly', () => {
  backgroundTask.register(async () => {});

  const [taskName] = mockDefineTask.mock.calls[0];
  expect(mockRegisterTask).toHaveBeenCalledWith(taskName, { minimumInterval: 60 });
});

test.each([
  ['success', () => Promise.resolve()],
  ['failed', () => Promise.reject(new Error('storage is unavailable'))],
])('the system receives the result %s', async (expected, task) => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  backgroundTask.register(task);

  const [, executeTask] = mockDefineTask.mock.calls[0];
  expect(await executeTask()).toBe(expected);
});
