import {cleanup} from '@testing-library/react-native';

const FRAME_MS = 16;

// React Native's preset has no delay between frames, so that one animation
// would render hundreds of times.
global.requestAnimationFrame = callback =>
  Number(setTimeout(() => callback(jest.now()), FRAME_MS));

afterEach(() => {
  // Unmount first: a fake immediate passed to the real clearImmediate stalls Node.js.
  cleanup();
  jest.useRealTimers();
});
