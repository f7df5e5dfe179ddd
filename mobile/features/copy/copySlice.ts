import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncPage, Viewer, Workload } from '@rovedesk/core';
import { signedIn, signedOut } from '@/features/session/sessionSlice';
import { EMPTY_COPY, type CopyState } from './copyState';
import { mergeReport, type Report } from './mergeRecords';
import { putRow, rowOf } from './table';
import { trim, type TrimRequest } from './trim';

export interface Intake {
  reports: Report[];
  /** Queued actions that these reports contain. The same update ends their overlay. */
  settled?: { id: string; ticketId: string }[];
  sync?: Pick<SyncPage, 'cursor' | 'hasMore' | 'directory' | 'serverTime'> & {
    clockOffsetMs: number;
  };
}

const emptied = (copy: CopyState, meta: Partial<CopyState['meta']>): CopyState => ({
  ...EMPTY_COPY,
  meta: { ...EMPTY_COPY.meta, ...meta },
  generation: copy.generation + 1,
});

const undrafted = (copy: CopyState): CopyState => original(copy) ?? copy;

const slice = createSlice({
  name: 'copy',
  initialState: EMPTY_COPY,
  reducers: {
    received(copy, { payload }: PayloadAction<Intake & { viewer: Viewer }>) {
      const { reports, sync, viewer } = payload;
      const before = undrafted(copy);
      for (const report of reports) mergeReport(copy, before, report, viewer);
      if (!sync) return;
      if (sync.directory) copy.directory = sync.directory;
      copy.meta.cursor = sync.cursor;
      copy.meta.clockOffsetMs = sync.clockOffsetMs;
      copy.meta.firstSyncAt ??= sync.serverTime;
      if (!sync.hasMore) copy.meta.syncedAt = sync.serverTime;
    },
    resyncStarted(copy, { payload: { truncated } }: PayloadAction<{ truncated: boolean }>) {
      const { meta, seen, directory } = undrafted(copy);
      const fresh = emptied(copy, { ...meta, cursor: null, syncedAt: null, truncated });
      return { ...fresh, seen, directory };
    },
    workloadReceived(copy, { payload }: PayloadAction<Workload>) {
      copy.workload = payload;
    },
    ticketSeen(copy, { payload: { id, at } }: PayloadAction<{ id: string; at: string }>) {
      const ticket = rowOf(copy.tickets, id);
      if (ticket) putRow(copy.seen, id, at > ticket.updatedAt ? at : ticket.updatedAt);
    },
    ticketLeft(copy, { payload: id }: PayloadAction<string>) {
      if (copy.lastLook?.ticket.id === id) copy.lastLook = null;
    },
    trimmed: (copy, { payload }: PayloadAction<TrimRequest>) =>
      trim(copy, undrafted(copy), payload),
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, (copy) => emptied(copy, {}))
      .addCase(signedIn, (copy, { payload: { account } }) => {
        const { sessionId } = account;
        return copy.meta.sessionId === sessionId ? copy : emptied(copy, { sessionId });
      }),
});

export const copyReducer = slice.reducer;
export const { received, resyncStarted, workloadReceived, ticketSeen, ticketLeft, trimmed } =
  slice.actions;
