import { useCallback, useState } from 'react';
import { useTask } from '../../hooks/useTask';
import type { ByteString } from '../../lib/bytes/byteString';
import {
  getLikelyView,
  inspectValue,
  listValueViews,
  type ValueProfile,
  type ValueView,
} from '../../lib/decoders/inspectValue';

export interface ValueDisplay {
  /** Undefined while a large value is being inspected. */
  profile?: ValueProfile;
  views: ValueView[];
  view: ValueView;
  selectView: (view: ValueView) => void;
}

/** The views that suit `bytes`, with the likely one selected until the user selects another. */
export function useValueDisplay(
  bytes: ByteString,
  isJsonKey = false,
): ValueDisplay {
  const [selectedView, selectView] = useState<ValueView>();
  const { result: profile } = useTask(
    useCallback(() => inspectValue(bytes, isJsonKey), [bytes, isJsonKey]),
  );
  const views = listViews(profile, isJsonKey);
  const likelyView =
    profile && !isJsonKey ? getLikelyView(bytes, profile) : 'text';
  const view =
    selectedView && views.includes(selectedView) ? selectedView : likelyView;
  return { profile, views, view, selectView };
}

function listViews(
  profile: ValueProfile | undefined,
  isJsonKey: boolean,
): ValueView[] {
  if (isJsonKey) return profile?.isJson ? ['tree', 'text'] : ['text'];
  return profile ? listValueViews(profile) : ['text', 'hex'];
}
