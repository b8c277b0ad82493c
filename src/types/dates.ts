/** Calendar days in the device's time zone, as YYYY-MM-DD. Both are included. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}
