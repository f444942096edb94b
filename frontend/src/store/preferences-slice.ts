import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SettlementMethod } from '@waybills/domain';

/** One user's choices on one device. They outlive sign-out. */
export type Preferences = {
  /** The current branch first. */
  recentBranchIds: string[];
  defaultMethod: SettlementMethod;
  /** Whether Submit numbers a waybill that has no number. */
  autoNumber: boolean;
};

/** Also the number of branches whose waybills stay cached. */
const RECENT_BRANCHES = 12;

const initialState: Preferences = { recentBranchIds: [], defaultMethod: 'prepaid', autoNumber: false };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    branchChosen(state, { payload: branchId }: PayloadAction<string>) {
      state.recentBranchIds = [...new Set([branchId, ...state.recentBranchIds])].slice(0, RECENT_BRANCHES);
    },
    preferencesChanged(state, { payload }: PayloadAction<Partial<Omit<Preferences, 'recentBranchIds'>>>) {
      Object.assign(state, payload);
    },
  },
});
