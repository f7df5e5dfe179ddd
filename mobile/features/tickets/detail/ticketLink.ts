import { createURL } from 'expo-linking';

/** The ticket's page in the web app, which opens for a colleague with or without the phone app. */
export function ticketLink(apiUrl: string, ticketId: string): string {
  const path = `/app/tickets/${ticketId}`;
  // The web app has no address for a server that is its own origin.
  return apiUrl ? apiUrl + path : createURL(path);
}
