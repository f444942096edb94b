import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { membershipForBranch, type Branch, type City, type Profile } from '@waybills/domain';

export type Directory = {
  profile: Profile | null;
  /** The branches that the user may work in. */
  branches: Branch[];
  /** Branches taken away, kept to explain it and to name their unsent changes. */
  lostBranches: { branch: Branch; explained: boolean }[];
  loadedAt: number | null;
  cities: City[];
  citiesLoadedAt: number | null;
};

const initialState: Directory = {
  profile: null,
  branches: [],
  lostBranches: [],
  loadedAt: null,
  cities: [],
  citiesLoadedAt: null,
};

/** An unchanged list keeps its identity, so that a refresh redraws nothing. */
const unlessSame = <Value>(held: Value, fresh: Value): Value =>
  JSON.stringify(held) === JSON.stringify(fresh) ? held : fresh;

export const directorySlice = createSlice({
  name: 'directory',
  initialState,
  reducers: {
    accessLoaded(state, { payload }: PayloadAction<{ profile: Profile; branches: Branch[]; at: number }>) {
      const { memberships } = payload.profile;
      const isLost = ({ id }: Branch): boolean => !membershipForBranch(memberships, id);
      const lost = [
        ...state.lostBranches.filter(({ branch }) => isLost(branch)),
        ...state.branches.filter(isLost).map((branch) => ({ branch, explained: false })),
      ];
      const cities = state.cities.filter((city) => memberships.some(({ orgId }) => orgId === city.orgId));

      state.lostBranches = unlessSame(state.lostBranches, lost);
      state.profile = unlessSame(state.profile, payload.profile);
      state.branches = unlessSame(
        state.branches,
        payload.branches.filter((branch) => !isLost(branch)),
      );
      if (cities.length < state.cities.length) state.cities = cities;
      state.loadedAt = payload.at;
    },
    citiesLoaded(state, { payload }: PayloadAction<{ cities: City[]; at: number }>) {
      state.cities = unlessSame(state.cities, payload.cities);
      state.citiesLoadedAt = payload.at;
    },
    lossExplained(state) {
      for (const lost of state.lostBranches) lost.explained = true;
    },
  },
});
