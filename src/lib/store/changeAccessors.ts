import type {PlatformId} from '../../types/identifiers';
import type {
  ChangeKind,
  ChangeValue,
  RecordId,
} from '../../types/pendingChange';
import type {Platform} from '../../types/platform';
import {upsertById} from '../arrays';
import {getPlatform} from '../platforms/platforms';
import type {CollectionStore} from './CollectionStore';
import type {Stores} from './stores';

interface Accessor<Id, Value> {
  readValue(recordId: Id): Value;
  writeValue(recordId: Id, value: Value): void;
}

type Accessors = {
  [Kind in ChangeKind]: Accessor<RecordId<Kind>, ChangeValue<Kind>>;
};

/** Reads and writes the fields that strict mode governs, and leaves the others as they are. */
export function createAccessors(stores: Stores): Accessors {
  return {
    platformLimits: createPlatformAccessor(stores),
    routine: createRecordAccessor(stores.routines),
    customRule: createRecordAccessor(stores.customRules),
    protectedApp: createProtectedAppAccessor(stores),
    strictMode: {
      readValue: () => stores.settings.getValue().strictMode,
      writeValue: (_, strictMode) =>
        stores.settings.updateValue(settings => ({...settings, strictMode})),
    },
  };
}

function createRecordAccessor<Value extends {id: string}>(
  store: CollectionStore<Value[]>,
): Accessor<string, Value | null> {
  return {
    readValue: recordId =>
      store.getValue().find(({id}) => id === recordId) ?? null,
    writeValue: (recordId, record) =>
      store.updateValue(records =>
        record
          ? upsertById(records, record)
          : records.filter(({id}) => id !== recordId),
      ),
  };
}

function createPlatformAccessor({
  platforms,
  settings,
}: Stores): Accessors['platformLimits'] {
  const readValue = (id: PlatformId): Platform =>
    getPlatform(
      platforms.getValue(),
      id,
      settings.getValue().defaultDailyLimitMin,
    );
  return {
    readValue,
    writeValue: (id, limits) =>
      platforms.updateValue(records =>
        upsertById(records, {...readValue(id), ...limits}),
      ),
  };
}

function createProtectedAppAccessor({
  protectedApps,
}: Stores): Accessors['protectedApp'] {
  return {
    readValue: packageName =>
      protectedApps.getValue().find(app => app.packageName === packageName) ??
      null,
    writeValue: (packageName, limits) =>
      protectedApps.updateValue(apps =>
        limits
          ? apps.map(app =>
              app.packageName === packageName ? {...app, ...limits} : app,
            )
          : apps.filter(app => app.packageName !== packageName),
      ),
  };
}
