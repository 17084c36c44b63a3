import {COLLECTIONS} from '../src/lib/store/collections';
import {NOW} from '../test/builders';
import {createSampleData} from './sampleData';

test.each(Object.entries(createSampleData(NOW)))(
  'the sample %s pass validation',
  (name, value) => {
    expect(COLLECTIONS[name].parseData(value).isDamaged).toBe(false);
  },
);
