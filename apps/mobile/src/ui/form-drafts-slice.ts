import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppState } from '../sync/store-types';

/** Unsaved form values, by draft key. Each photo is replaced by a `PhotoReference`. */
type FormDraftsState = Record<string, object | undefined>;

/** The drafts' photos as data URIs, by `draftPhotoKey`. */
type FormDraftPhotosState = Record<string, string | undefined>;

interface PhotoReference {
  draftPhotoKey: string;
}

interface SavedDraft {
  draftKey: string;
  values: object;
  photos: Record<string, string>;
}

declare module '../sync/store-types' {
  interface AppState {
    formDrafts: FormDraftsState;
    formDraftPhotos: FormDraftPhotosState;
  }
}

function getPhotoKeyPrefix(draftKey: string): string {
  return `${draftKey}#`;
}

function isPhotoReference(value: unknown): value is PhotoReference {
  return typeof value === 'object' && value !== null && 'draftPhotoKey' in value;
}

/** Copies `formValues`, because the form mutates its values and the store freezes its own. */
function extractPhotos(draftKey: string, formValues: object): SavedDraft {
  const photos: Record<string, string> = {};
  const json = JSON.stringify(formValues, (_name, value: unknown) => {
    if (typeof value !== 'string' || !value.startsWith('data:image/')) return value;
    const draftPhotoKey = `${getPhotoKeyPrefix(draftKey)}${Object.keys(photos).length}`;
    photos[draftPhotoKey] = value;
    return { draftPhotoKey } satisfies PhotoReference;
  });
  return { draftKey, values: JSON.parse(json) as object, photos };
}

/** Returns a mutable copy of the draft's values, with its photos. */
export function readFormDraft(state: AppState, draftKey: string): object | undefined {
  const values = state.formDrafts[draftKey];
  if (!values) return undefined;
  return JSON.parse(JSON.stringify(values), (_name, value: unknown) =>
    isPhotoReference(value) ? state.formDraftPhotos[value.draftPhotoKey] : value
  ) as object;
}

export const formDraftsSlice = createSlice({
  name: 'formDrafts',
  initialState: {} as FormDraftsState,
  reducers: {
    formDraftSaved: {
      prepare: ({ draftKey, values }: Omit<SavedDraft, 'photos'>) => ({
        payload: extractPhotos(draftKey, values),
      }),
      reducer(drafts, { payload }: PayloadAction<SavedDraft>) {
        drafts[payload.draftKey] = payload.values;
      },
    },
    formDraftRemoved(drafts, { payload: draftKey }: PayloadAction<string>) {
      delete drafts[draftKey];
    },
  },
});

export const { formDraftSaved, formDraftRemoved } = formDraftsSlice.actions;

function replacePhotos(
  state: FormDraftPhotosState,
  draftKey: string,
  photos: Record<string, string>
): void {
  for (const key of Object.keys(state)) {
    if (key.startsWith(getPhotoKeyPrefix(draftKey)) && !(key in photos)) delete state[key];
  }
  Object.assign(state, photos);
}

/** One record for each photo, so that typing rewrites none of them. */
export const formDraftPhotosSlice = {
  ...createSlice({
    name: 'formDraftPhotos',
    initialState: {} as FormDraftPhotosState,
    reducers: {},
    extraReducers: builder =>
      builder
        .addCase(formDraftSaved, (state, { payload }) =>
          replacePhotos(state, payload.draftKey, payload.photos)
        )
        .addCase(formDraftRemoved, (state, { payload }) => replacePhotos(state, payload, {})),
  }),
  isStoredPerKey: true,
};
