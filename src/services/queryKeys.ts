// The key prefixes that both the query hooks and the outbox use.
export const FLIGHT_LOGS_KEY = ['flightLogs'];
export const PLANS_KEY = ['plans'];
