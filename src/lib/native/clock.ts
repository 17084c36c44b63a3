import type {Clock} from '../services/system';

export const clock: Clock = {
  getNow: () => new Date(),
  getMonotonicMs: () => performance.now(),
};
