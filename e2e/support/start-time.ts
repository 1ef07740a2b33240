/** The instant at which the app, the Go server and the fake server start: 10:00 in Chicago. */
export const START_TIME = '2027-04-13T15:00:00Z';
