/** What the phone says of itself. Null means that it cannot tell. */
export interface PhoneStatus {
  /** `no_sim` means that every slot reports its SIM absent. */
  line: 'ready' | 'no_sim' | 'no_telephony' | null;
  callPermission: boolean | null;
  flightMode: boolean | null;
  ringerOff: boolean | null;
  inCall: boolean | null;
}

export interface Power {
  pluggedIn: boolean | null;
  /** From 0 to 1. */
  level: number | null;
}

export const UNKNOWN_STATUS: PhoneStatus = {
  line: null,
  callPermission: null,
  flightMode: null,
  ringerOff: null,
  inCall: null,
};
