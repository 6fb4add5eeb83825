import { DAILY_PREVIEW_LIMIT, MAX_PHOTO_EDGE_PX, RESULT_RETENTION_HOURS } from "@facewise/contract";

export interface LegalDocument {
  readonly title: string;
  readonly introduction: string;
  readonly sections: readonly { readonly heading: string; readonly body: string }[];
}

const CONTACT_SECTION = {
  heading: "Contact",
  body: "To ask a question or raise a concern, use the support link on the Facewise page in the App Store or Google Play.",
};

export const PRIVACY_POLICY: LegalDocument = {
  title: "Privacy policy",
  introduction:
    "Facewise measures your face on your phone. Your photo is sent to us only when you ask for a preview. There is no account, and we never ask for your name or email address.",
  sections: [
    {
      heading: "What stays on your phone",
      body: "Your measurements, your face shape and the points found on your face are worked out on your phone and never uploaded. The app also stores your previews, favourites and settings, and a copy of each photo you measure, with its location and camera details removed.",
    },
    {
      heading: "Your consent",
      body: "We ask before a photo is sent for the first time. You can withdraw your consent in Settings whenever you like. Measuring and your gallery work without it.",
    },
    {
      heading: "What a preview sends",
      body: `Each preview sends our server one photo, at most ${MAX_PHOTO_EDGE_PX} pixels on its longer side, with the look you chose, your subscription receipt and your time zone offset, which sets when your daily limit resets. It also sends an install ID: a random code made by the app that says nothing about who you are.`,
    },
    {
      heading: "How your photo is used",
      body: "Our server finds the face in your photo and draws the look on it. We don’t use the photo to identify you or to train models, and we don’t sell or share it. Facewise has no advertising or analytics.",
    },
    {
      heading: "How long we keep things",
      body: `Our server deletes your photo as soon as the preview finishes or fails. Once the preview is on your phone, the app asks the server to delete that too. Any preview or record of a request still there is deleted after ${RESULT_RETENTION_HOURS} hours. Each day’s preview count is kept with your install ID and deleted 48 hours after that day’s last request.`,
    },
    {
      heading: "Payments and receipts",
      body: "Apple or Google takes your payment, so we never see your card details. Our server checks your receipt with that store to confirm that you have Pro. It doesn’t save the receipt: it holds only a one-way code made from it, in memory, to avoid repeat checks and limit misuse. The store never receives your photo or install ID.",
    },
    {
      heading: "Your internet address",
      body: "Our server sees your IP address when the app connects, and holds it only in memory, to limit misuse. Its logs contain no IP addresses, install IDs, receipts or images.",
    },
    {
      heading: "Backups and sharing",
      body: "The photos and previews in Facewise are left out of your phone’s backups, so they won’t come back if you reinstall the app. A preview that you share or save to your photo library is a separate copy, which Facewise can’t delete.",
    },
    {
      heading: "Deleting your data",
      body: "Deleting an analysis removes its photo and previews. “Delete all my data” in Settings removes your data from the app, asks our server to do the same and replaces your install ID. If the server can’t be reached, what it holds is still deleted at the times above. Deleting your data doesn’t cancel Pro.",
    },
    CONTACT_SECTION,
  ],
};

export const TERMS_OF_USE: LegalDocument = {
  title: "Terms of use",
  introduction:
    "These terms apply when you use Facewise. Measuring your face and browsing looks are free and unlimited. New previews need Facewise Pro.",
  sections: [
    {
      heading: "Your photos",
      body: "Use only photos that you have the right to use: of yourself, or of someone who has agreed. Your photos stay yours. When you ask for a preview, you allow us to process the photo for that purpose alone. Don’t use previews to deceive or harass anyone.",
    },
    {
      heading: "Shapes and suggestions",
      body: "Your face shape is an estimate from one photo, and can change with angle, expression and light. Suggestions follow the conventions of opticians and barbers. They are ideas to try, not rules or professional advice.",
    },
    {
      heading: "Previews are an impression",
      body: "A preview gives an impression of a look. Real frames, beards and haircuts will differ in fit, colour and texture, so talk to your optician or barber before you decide. Previews need a connection, don’t work on every photo and may sometimes be unavailable.",
    },
    {
      heading: "Facewise Pro",
      body: "Pro is a weekly subscription, charged to your App Store or Google Play account at the price shown before you subscribe. It renews automatically every week until you cancel.",
    },
    {
      heading: "Cancelling and refunds",
      body: "Cancel any time in your store’s subscription settings. Do so at least 24 hours before a renewal to avoid the next charge. Pro lasts until the end of the week you paid for, and the previews on your phone stay there afterwards. Deleting the app or your data doesn’t cancel Pro. Refunds follow your store’s rules.",
    },
    {
      heading: "Daily limit",
      body: `Pro includes up to ${DAILY_PREVIEW_LIMIT} previews a day. The count resets at midnight local time, and unused previews don’t carry over. A preview that our server fails to make doesn’t count, and nor does reopening one you already have. We may refuse unusually heavy use, such as one subscription shared across many phones.`,
    },
    {
      heading: "Your rights",
      body: "Nothing in these terms limits your rights under the consumer law where you live. Your store’s own terms also apply.",
    },
    CONTACT_SECTION,
  ],
};
