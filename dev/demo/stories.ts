/** A request, the first reply and how it ended. `@` stands for one of the customer's sites. */
type Story = [subject: string, description: string, reply: string, resolution: string];

export const CUSTOMERS = [
  ['Hannah Müller', 'hannah.mueller', 'Mill Lane'],
  ['Tom Okafor', 'tom.okafor', 'the bakery'],
  ['Priya Nair', 'priya', 'Oak House'],
  ['José Álvarez', 'j.alvarez', 'Quay Street'],
  ['Wei Chen', 'wei.chen', 'the clinic'],
  ['Fiona MacLeod', 'fiona', 'Glen Farm'],
  ['Layla Haddad', 'layla.haddad', 'the library'],
  ['Marek Nowak', 'marek', 'Unit 4'],
  ['Grace Adeyemi', 'grace.a', 'the nursery'],
  ['Owen Pritchard', 'owen', 'Hill Cottage'],
  ['Ingrid Sørensen', 'ingrid', 'the boatyard'],
  ['Daniel Reyes', 'd.reyes', 'Park Road'],
  ['Aiko Tanaka', 'aiko', 'the studio'],
] as const;

// prettier-ignore
export const FIELD_STORIES: Story[] = [
  ['No hot water at @', 'The radiators get warm, but every tap has run cold since last night.', 'That sounds like the diverter valve. I have one in the van and can be there after two.', 'Replaced the diverter valve.'],
  ['Boiler at @ loses pressure overnight', 'We top it up to 1.5 bar and it is near zero by morning.', 'Please leave it as it is, so that I can trace the leak when I come.', 'Recharged the expansion vessel.'],
  ['Heat pump shows error E7', 'The outdoor unit at @ stopped during the frost and will not restart.', 'E7 is low water flow. Could you check that the red lever under the unit is open?', 'Cleaned the strainer.'],
  ['Cold room is at 9 °C and rising', 'The fan at @ runs, but the compressor cuts out after a minute.', 'Keep the door shut. I am on my way.', 'Replaced the start capacitor.'],
  ['Annual boiler service for @', 'Our certificate runs out at the end of the month.', 'Would Thursday between 9 and 11 suit you?', 'Serviced, and certificate issued.'],
  ['Water dripping from the ceiling unit', 'It drips onto the front desk at @ after an hour of running.', 'The drain is probably blocked. Please switch it off until I have cleared it.', 'Cleared the condensate line.'],
  ['Thermostat will not pair', 'Since the power cut at @ the receiver only blinks orange.', 'Hold the button on the receiver for ten seconds, then press Link on the thermostat.', 'Paired again over the phone.'],
  ['Banging pipes at @', 'A loud knock comes from the loft whenever the heating starts.', 'I will bring clips and check the pump speed.', 'Clipped the loose pipe run.'],
  ['Upstairs radiators stay cold', 'Downstairs at @ is fine. We have bled them twice.', 'The system needs balancing, which takes about an hour.', 'Balanced all radiators.'],
  ['Solar inverter is offline', 'The app has shown no output for @ since Sunday.', 'Could you send a photo of the display?', 'Reset the isolator.'],
  ['Extractor fan rattles', 'The kitchen fan at @ shakes the whole hood on its top speed.', 'I have ordered a bearing set, which should arrive on Monday.', 'Fitted new bearings.'],
  ['Well pump trips the breaker', 'It runs for a few seconds, then @ loses power to the shed.', 'Please leave the breaker off. I will test the cable today.', 'Mended a chafed cable.'],
  ['Underfloor heating is patchy', 'Half of the hall floor at @ never warms up.', 'One loop may be air-locked. I can flush it this week.', 'Flushed loop 3.'],
  ['Leak under the hot water tank', 'There is a small puddle every morning at @.', 'Put a tray under it for now. Is the water warm or cold?', 'Replaced the drain valve.'],
  ['Car charger stops after ten minutes', 'The charger at @ turns red with both of our cars.', 'I will check its earth connection and update it.', 'Tightened a loose terminal.'],
  ['Pilot light keeps going out', 'We relight the heater at @ several times a day.', 'Please leave it off until I have seen it.', 'Replaced the thermocouple.'],
  ['Filter change due at @', 'The ventilation unit has shown its filter light for a week.', 'I will bring a set when I am next in the area.', 'Changed both filters.'],
  ['Outside tap has burst', 'We have closed the main stopcock at @, so there is no water at all.', 'I can be with you within the hour.', 'Fitted a frost-proof tap.'],
  ['Heating comes on at 3 am', 'The timer at @ seems to ignore its schedule.', 'That may be frost protection. Where is the boiler fitted?', 'Moved the frost sensor indoors.'],
  ['Water softener uses no salt', 'The level at @ has not dropped in a month.', 'The brine line may be blocked. I will have a look on Friday.', 'Broke up a salt bridge.'],
  ['Move a radiator before plastering', 'The plasterer starts at @ on the 20th.', 'I can take it off on the 18th and refit it once the wall is dry.', 'Moved and refilled.'],
];

// prettier-ignore
export const BILLING_STORIES: Story[] = [
  ['Charged twice for the last visit', 'Two equal payments for @ left our account on the same day.', 'I am sorry about that. The refund should reach you within three days.', 'Refunded the second payment.'],
  ['Copy of invoice for @', 'Our accountant needs the one from November.', 'I have sent it to this address.', 'Invoice sent again.'],
  ['Change our direct debit date', 'Could the plan for @ be taken on the 28th?', 'Yes, from next month on.', 'Date changed.'],
  ['Quote for a new heat pump', 'We would like to replace the oil boiler at @ this spring.', 'A survey is free. Which days suit you?', 'Quote accepted.'],
  ['Is this repair under warranty?', 'You fitted the pump at @ fourteen months ago.', 'It is covered for two years, so there is nothing to pay.', 'Invoice cancelled.'],
  ['Add @ to our service plan', 'We took over the lease last week.', 'Could you tell me the make and age of the boiler?', 'Added to the plan.'],
  ['Wrong address on the statement', 'It should go to our head office, not to @.', 'Corrected. A new statement is on its way.', 'Address corrected.'],
  ['Purchase order missing from invoice', 'We cannot pay for the work at @ without our order number on it.', 'I will reissue it today.', 'Reissued with the order number.'],
  ['Pay in three instalments?', 'The bill for @ was more than we had planned for.', 'Of course. I have set up three monthly payments.', 'Instalments agreed.'],
];

export const NOTES = [
  'Key is with the neighbour. Mind the dog.',
  'Second report this year. Worth offering the service plan.',
  'Prefers a call to e-mail, and not before ten.',
];

export const SAVED_REPLIES = [
  { title: 'On my way', body: 'Hello {{name}},\n\nI am on my way and will be with you shortly.' },
  { title: 'Ask for a photo', body: 'Hello {{name}},\n\nCould you send a photo of the display?' },
  {
    title: 'Part ordered',
    body: 'Hello {{name}},\n\nThe part is ordered. I will call once it is here.',
  },
];
