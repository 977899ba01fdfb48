export { LayoutOfferBanner } from './LayoutOfferBanner';
export { LayoutOfferSheet } from './LayoutOfferSheet';
export { useLayoutOffer } from './useLayoutOffer';
