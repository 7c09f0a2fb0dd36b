export default /* sql */ `
create table site_pages (
  id uuid primary key default gen_random_uuid(),
  slug text not null unique,
  title text not null,
  -- Markdown.
  body text not null,
  row_version integer not null default 1
);

insert into site_pages (slug, title, body) values
('terms', 'Terms', $$## Subscriptions

A subscription renews automatically until you cancel it in the store where you bought it. Pay-per-view events are sold separately.

## Watching

Streams and videos are for your personal use. The number of devices that can play at the same time is limited. Fight cards can change.

## Tickets

An order code admits everyone on the order once, together.

## Pick game

Picks are free. The rules of each contest are in the app.$$),
('privacy', 'Privacy', $$## What we store

Your email address and display name; your favourites, picks, leagues, alert settings and viewing progress; and your purchases and ticket orders. Your display name appears on leaderboards.

## What we do not store

Card numbers go directly to the payment provider. Your location is used only to list nearby venues.

## Deleting your data

See [Delete your account](/delete-account).$$),
('support', 'Support', $$## I paid, but the video is locked

Open [Account](/account), check that you are signed in with the right email address, and choose **Restore purchases**. You do not need to pay again.

## My sign-in code did not arrive

Look in your spam folder, then ask for a new code. A code works for 10 minutes.

## I want to cancel my subscription

Open [Account](/account) and manage the subscription in the store where you bought it.$$),
('delete-account', 'Delete your account', $$Open [Account](/account) in the app or in this browser, sign in, and choose **Delete account**.

Your email address, display name, picks, favourites, alert settings and viewing progress are removed at once. Records of purchases and ticket orders are kept without your name or email address.

Deleting your account does not cancel a subscription. The store keeps billing you until you cancel there.$$);
`;
