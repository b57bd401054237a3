export function CarpoolOfferScreen(): null {
  return null;
}
