import { createSlice } from '@reduxjs/toolkit';
import { array, boolean, number, object, string } from 'yup';
import { isCalendarDate } from '#rules/calendar';
import { STEP_TIMES } from '#rules/slots';

const time = string().oneOf(STEP_TIMES);

export const searchShape = object({
  place: object({
    label: string().required(),
    lat: number().required(),
    lng: number().required(),
    radius_km: number(),
  })
    .nullable()
    .defined(),
  sort: string().oneOf(['distance', 'price']).required(),
  choice: object({
    child_ids: array(string().required()).required(),
    date: string()
      .nullable()
      .defined()
      .test((date) => date === null || isCalendarDate(date)),
    full_day: boolean().required(),
    start_time: time.required(),
    end_time: time.required(),
    drop_off: time.nullable().defined(),
  }).required(),
});

/** Where the parent is looking and what for. It is chosen once, and carries from Home into Book. */
export const searchSlice = createSlice({
  name: 'search',
  initialState: {
    place: null,
    sort: 'distance',
    // The hours are for hourly care. A full day starts at `drop_off`, or with none, at opening.
    choice: {
      child_ids: [],
      date: null,
      full_day: false,
      start_time: '09:00',
      end_time: '12:00',
      drop_off: null,
    },
  },
  reducers: {
    placeChosen(state, { payload: { label, name, lat, lng, radius_km } }) {
      state.place = { label: name ?? label, lat, lng, radius_km };
    },
    sortChosen(state, { payload }) {
      state.sort = payload;
    },
    choiceChanged(state, { payload }) {
      Object.assign(state.choice, payload);
    },
  },
  selectors: {
    selectPlace: (state) => state.place,
    selectSort: (state) => state.sort,
    selectChoice: (state) => state.choice,
  },
});

export const { placeChosen, sortChosen, choiceChanged } = searchSlice.actions;
export const { selectPlace, selectSort, selectChoice } = searchSlice.selectors;
