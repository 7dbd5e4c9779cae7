/** Every mobile phone treats these as emergency numbers, whatever its country or SIM. */
export function isWorldwideEmergencyNumber(number: string): boolean {
  return number === '112' || number === '911';
}
