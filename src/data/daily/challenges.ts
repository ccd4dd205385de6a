import type { TopicId } from './topics';

export interface Challenge {
  id: string;
  topicId: TopicId;
  title: string;
  description: string;
  estMinutes: number;
}

/**
 * In rotation order, with the topics interleaved. The archive derives a past date's challenge from
 * its index, so entries may be reworded but not added, removed or reordered.
 */
export const CHALLENGES: readonly Challenge[] = [
  {
    id: 'kettle-sort',
    topicId: 'starting',
    title: 'Sort while the kettle boils',
    description:
      'Fill the kettle and switch it on. Until it clicks, decide about the things nearest to it. Then stop and enjoy your drink.',
    estMinutes: 3,
  },
  {
    id: 'key-home',
    topicId: 'organising',
    title: 'Give your keys a home',
    description:
      'Choose a hook or a dish you already own, close to the door you use most. Put your keys there now, and again when you next come in.',
    estMinutes: 5,
  },
  {
    id: 'three-done',
    topicId: 'kindness',
    title: 'Name three things you did',
    description:
      'Write down three things you have done this week, however small. Getting dressed on a hard day belongs on the list.',
    estMinutes: 3,
  },
  {
    id: 'one-easy-thing',
    topicId: 'letting-go',
    title: 'Let one easy thing go',
    description:
      'Of your own things, find the one you would least mind parting with. Take it all the way out of your home, then notice how you feel.',
    estMinutes: 3,
  },
  {
    id: 'front-door',
    topicId: 'safety',
    title: 'Let the front door open wide',
    description:
      'Open your front door as far as it goes. Move any light things that stop it. Nothing has to leave your home for this one.',
    estMinutes: 10,
  },
  {
    id: 'three-envelopes',
    topicId: 'paper',
    title: 'Open three envelopes',
    description:
      'Take the three newest unopened letters. Open them, recycle the envelopes, and put anything that needs an answer on top.',
    estMinutes: 6,
  },
  {
    id: 'unsubscribe',
    topicId: 'acquiring',
    title: 'Quieten one shop',
    description:
      'Open an e-mail from a shop that often tempts you. Find the unsubscribe link at the bottom and use it, without looking at the offers.',
    estMinutes: 3,
  },
  {
    id: 'tell-a-story',
    topicId: 'memories',
    title: 'Write one thing’s story',
    description:
      'Choose something with a happy memory. Write a few lines about who, where and when. You don’t have to decide anything about it today.',
    estMinutes: 10,
  },
  {
    id: 'one-song',
    topicId: 'starting',
    title: 'Work for one song',
    description:
      'Put on a song you love. Put things where they belong for as long as it plays. When the music ends, you have finished.',
    estMinutes: 4,
  },
  {
    id: 'pen-test',
    topicId: 'organising',
    title: 'Try out your pens',
    description:
      'Gather the pens you can see and scribble with each one. Stand the ones that write well in a mug. The dry ones can go.',
    estMinutes: 6,
  },
  {
    id: 'slow-breaths',
    topicId: 'kindness',
    title: 'Take six slow breaths',
    description:
      'Sit with both feet on the floor. Breathe in gently, then let the breath out slowly, as if cooling soup. Do this six times.',
    estMinutes: 2,
  },
  {
    id: 'best-of-three',
    topicId: 'letting-go',
    title: 'Choose the best of three',
    description:
      'Find three things that do the same job. Pick your favourite, then decide whether the other two still have work to do here.',
    estMinutes: 6,
  },
  {
    id: 'hob-space',
    topicId: 'safety',
    title: 'Make room beside the hob',
    description:
      'With the cooker off and cool, move paper, cloths and packets away from it. Work towards a metre of space, starting with the closest things.',
    estMinutes: 10,
  },
  {
    id: 'post-spot',
    topicId: 'paper',
    title: 'Pick one place for the post',
    description:
      'Find a tray or a shallow box that you already have. Put it near the door, off the floor. From today, new post lands there.',
    estMinutes: 5,
  },
  {
    id: 'cupboard-meal',
    topicId: 'acquiring',
    title: 'Plan a meal from what you have',
    description:
      'Look in one cupboard or in the freezer. Plan a meal around food that is already there and still in date.',
    estMinutes: 8,
  },
  {
    id: 'show-a-treasure',
    topicId: 'memories',
    title: 'Put one treasure on show',
    description:
      'Find something you love that has been out of sight. Dust it and give it a spot with a little space on each side.',
    estMinutes: 8,
  },
  {
    id: 'tea-towel-patch',
    topicId: 'starting',
    title: 'Clear a tea towel of space',
    description:
      'Mark out a patch by laying a tea towel on a table or worktop, away from the cooker. Lift it, and decide only about what was underneath.',
    estMinutes: 8,
  },
  {
    id: 'mug-round-up',
    topicId: 'organising',
    title: 'Round up the cups',
    description:
      'Walk through one room and collect the cups and glasses. Take them to the kitchen and wash as many as you will need today.',
    estMinutes: 8,
  },
  {
    id: 'say-hello',
    topicId: 'kindness',
    title: 'Say hello to someone',
    description:
      'Ring or message someone you like hearing from. It needn’t be about your home. A hello in the Sunpatch community counts too.',
    estMinutes: 5,
  },
  {
    id: 'flatten-boxes',
    topicId: 'letting-go',
    title: 'Flatten two empty boxes',
    description:
      'Find two empty cardboard boxes that are not holding anything up. Fold them flat and put them out for recycling.',
    estMinutes: 6,
  },
  {
    id: 'alarm-check',
    topicId: 'safety',
    title: 'Check on your smoke alarm',
    description:
      'If you can reach the test button from the floor, with a broom handle if need be, press it. If you can’t, or there is no alarm, ask someone to help this week.',
    estMinutes: 4,
  },
  {
    id: 'old-leaflets',
    topicId: 'paper',
    title: 'Recycle some leaflets',
    description:
      'Gather menus, flyers and adverts from one surface. Any offer that has ended can go straight into the recycling.',
    estMinutes: 5,
  },
  {
    id: 'waiting-list',
    topicId: 'acquiring',
    title: 'Start a waiting list',
    description:
      'Write down one thing you feel like getting, with today’s date. Look at it again in three days and see whether the pull has changed.',
    estMinutes: 4,
  },
  {
    id: 'keepsake-photo',
    topicId: 'memories',
    title: 'Photograph a keepsake',
    description:
      'Set a keepsake in good light and take its picture. Look at the picture later, and see how much of the memory comes with it.',
    estMinutes: 5,
  },
  {
    id: 'free-a-chair',
    topicId: 'starting',
    title: 'Make room on one chair',
    description:
      'Choose the chair with the least on it. Take things off one at a time and give each a place. Then sit in it for a minute.',
    estMinutes: 10,
  },
  {
    id: 'charging-spot',
    topicId: 'organising',
    title: 'Make a charging spot',
    description:
      'Find the charger you use most and give it one place on a hard, clear surface. Keep paper and fabric away from it.',
    estMinutes: 6,
  },
  {
    id: 'use-the-best',
    topicId: 'kindness',
    title: 'Use something saved for best',
    description:
      'Find a cup, a scarf or a soap that you have been saving. Use it today, and notice what it is like to enjoy it.',
    estMinutes: 5,
  },
  {
    id: 'one-garment',
    topicId: 'letting-go',
    title: 'Pass on something to wear',
    description:
      'Choose one piece of your clothing that does not fit or feel good. Fold it into a bag for someone who will wear it.',
    estMinutes: 8,
  },
  {
    id: 'bedside-floor',
    topicId: 'safety',
    title: 'Clear a place for your feet',
    description:
      'Look at the floor where you get out of bed. Make enough room to stand and turn round without stepping on anything.',
    estMinutes: 8,
  },
  {
    id: 'purse-receipts',
    topicId: 'paper',
    title: 'Empty your purse of receipts',
    description:
      'Take the receipts out of your purse or wallet. Keep those you need for a return, a guarantee or tax, and let the others go.',
    estMinutes: 5,
  },
  {
    id: 'unpack-a-purchase',
    topicId: 'acquiring',
    title: 'Unpack one purchase',
    description:
      'Find something that is still in its bag or parcel. Open it and choose: start using it, take it back, or give it away.',
    estMinutes: 10,
  },
  {
    id: 'favourite-card',
    topicId: 'memories',
    title: 'Choose a favourite card',
    description:
      'Read through a small handful of old greetings cards. Keep the one whose words mean most, and decide about those with only a signature.',
    estMinutes: 10,
  },
  {
    id: 'arms-reach',
    topicId: 'starting',
    title: 'Sort from your seat',
    description:
      'Sit somewhere comfortable. Pick up five loose things that you can reach without stretching, and decide about each one.',
    estMinutes: 5,
  },
  {
    id: 'pair-shoes',
    topicId: 'organising',
    title: 'Pair up your shoes',
    description:
      'Match up the shoes you can find easily. Line up the pairs you wear each week along a wall, out of the way of your feet.',
    estMinutes: 8,
  },
  {
    id: 'kind-note',
    topicId: 'kindness',
    title: 'Leave yourself a kind note',
    description:
      'Write one sentence that you would say to a friend in your position. Put it where you will see it when you clean your teeth.',
    estMinutes: 4,
  },
  {
    id: 'lids-and-tubs',
    topicId: 'letting-go',
    title: 'Match lids to tubs',
    description:
      'Take out a few food tubs and find their lids. Keep the pairs you use. Any without a partner can go for recycling.',
    estMinutes: 12,
  },
  {
    id: 'night-torch',
    topicId: 'safety',
    title: 'Put a torch by the bed',
    description:
      'Find a torch that you already have and check that it works. Put it where your hand will find it in the dark.',
    estMinutes: 4,
  },
  {
    id: 'vital-document',
    topicId: 'paper',
    title: 'Make one document safe',
    description:
      'Choose a folder for the papers that are hard to replace. Put in one that you can find easily, such as a passport or a certificate.',
    estMinutes: 10,
  },
  {
    id: 'practise-no',
    topicId: 'acquiring',
    title: 'Practise a friendly no',
    description:
      'Imagine someone offering you a thing they no longer want. Say aloud, “That’s kind of you, but I have enough.” Try it until it sounds like you.',
    estMinutes: 2,
  },
  {
    id: 'memory-without',
    topicId: 'memories',
    title: 'Remember with empty hands',
    description:
      'Think of a good day from which you have no souvenir. Recall the weather, the voices and the food. Notice how much you have kept.',
    estMinutes: 3,
  },
  {
    id: 'windowsill',
    topicId: 'starting',
    title: 'Let the light in',
    description:
      'Pick a windowsill that is easy to reach. Move what is on it, wipe it, and put back only what you like looking at.',
    estMinutes: 8,
  },
  {
    id: 'cutlery-drawer',
    topicId: 'organising',
    title: 'Visit the cutlery drawer',
    description:
      'Minding any knives, take out what is not for eating or cooking with. Group what is left so that you can find a teaspoon at a glance.',
    estMinutes: 10,
  },
  {
    id: 'fresh-air',
    topicId: 'kindness',
    title: 'Step out for some air',
    description:
      'Go outside or sit by an open window. Find three sounds and three colours. There is nothing to bring back.',
    estMinutes: 10,
  },
  {
    id: 'one-book',
    topicId: 'letting-go',
    title: 'Send a book on its way',
    description:
      'Find a book of yours that you have finished with, or would not choose today. Put it in your bag to give away on your next trip out.',
    estMinutes: 7,
  },
  {
    id: 'heater-space',
    topicId: 'safety',
    title: 'Give a heater some space',
    description:
      'Choose one heater or fire, and make sure it is off and cool. Move light things that could burn until they are a big stride away.',
    estMinutes: 10,
  },
  {
    id: 'one-magazine',
    topicId: 'paper',
    title: 'Part with one magazine',
    description:
      'Pick one of your old magazines or newspapers. Try recycling it without leafing through, and see what the curiosity does over the next few minutes.',
    estMinutes: 4,
  },
  {
    id: 'count-one-kind',
    topicId: 'acquiring',
    title: 'Count one kind of thing',
    description:
      'Choose something you often pick up, such as notebooks or mugs. Guess how many you have, then count those you can see.',
    estMinutes: 7,
  },
  {
    id: 'unused-gift',
    topicId: 'memories',
    title: 'Think again about one gift',
    description:
      'Pick a present that you have never used. Ask yourself what the giver wished for you. Then decide, with that wish in mind.',
    estMinutes: 6,
  },
  {
    id: 'smallest-job',
    topicId: 'starting',
    title: 'Do the two-minute job',
    description:
      'Think of one tiny job you keep walking past, such as hanging up a coat. Do just that one, and notice how long it really took.',
    estMinutes: 2,
  },
  {
    id: 'label-a-box',
    topicId: 'organising',
    title: 'Label one box',
    description:
      'Look inside a box you can reach without lifting others. Write what it holds and today’s date on the side that faces you.',
    estMinutes: 5,
  },
  {
    id: 'proper-break',
    topicId: 'kindness',
    title: 'Have a proper tea break',
    description:
      'Make a drink and sit in the calmest spot you have. Leave your phone and your lists alone until the cup is empty.',
    estMinutes: 10,
  },
  {
    id: 'bathroom-bottles',
    topicId: 'letting-go',
    title: 'Check the bathroom bottles',
    description:
      'Pick up each of your bottles by the bath or basin. Recycle the empty ones, and choose one open bottle to finish next.',
    estMinutes: 8,
  },
  {
    id: 'one-stride',
    topicId: 'safety',
    title: 'Widen one stride of path',
    description:
      'Walk from your bed to the toilet and notice the narrowest part. Move a few loose things from the floor there. Leave tall piles alone.',
    estMinutes: 10,
  },
  {
    id: 'stop-a-catalogue',
    topicId: 'paper',
    title: 'Stop one catalogue',
    description:
      'Find a catalogue or mailing that you did not ask for. Ring or write to the sender and ask to come off their list.',
    estMinutes: 8,
  },
  {
    id: 'shopping-list',
    topicId: 'acquiring',
    title: 'Write the list first',
    description:
      'Check what you have, then write a list for your next shop. Put it with your keys so that it goes with you.',
    estMinutes: 5,
  },
  {
    id: 'keepsake-box',
    topicId: 'memories',
    title: 'Begin a keepsake box',
    description:
      'Choose a box you already own that is small enough to hold on your lap. Put in three things that you would be glad to come across again.',
    estMinutes: 10,
  },
  {
    id: 'set-up-tomorrow',
    topicId: 'starting',
    title: 'Set up tomorrow’s start',
    description:
      'Choose the small spot you will work on next. Leave an empty bag there, away from where you walk, so that starting is already half done.',
    estMinutes: 3,
  },
  {
    id: 'everyday-bag',
    topicId: 'organising',
    title: 'Lighten your everyday bag',
    description:
      'Empty the bag or coat pockets you use most on to a tray. Put back what you need when you go out, and decide about the rest.',
    estMinutes: 10,
  },
  {
    id: 'who-you-are',
    topicId: 'kindness',
    title: 'Remember what you’re good at',
    description:
      'Write down three things you do well, or have been thanked for, that have nothing to do with your home. Small ones count.',
    estMinutes: 4,
  },
  {
    id: 'carrier-bags',
    topicId: 'letting-go',
    title: 'Choose your number of bags',
    description:
      'Decide how many carrier bags you use in a week. Count out that many good ones to keep, and let a handful of the others go.',
    estMinutes: 10,
  },
  {
    id: 'medicine-place',
    topicId: 'safety',
    title: 'Keep your medicines together',
    description:
      'Gather the medicines you take now into one cool, dry place that children and pets can’t reach. Bag any old ones for the pharmacy.',
    estMinutes: 8,
  },
  {
    id: 'answer-a-letter',
    topicId: 'paper',
    title: 'Answer one letter',
    description:
      'Choose one letter that needs something from you. Make the call or fill in the form. If it is a worrying one, ask someone to read it with you.',
    estMinutes: 15,
  },
  {
    id: 'mute-alerts',
    topicId: 'acquiring',
    title: 'Switch off bargain alerts',
    description:
      'Choose one shopping, auction or giveaway app. Turn off its notifications, so that you decide when to look.',
    estMinutes: 4,
  },
  {
    id: 'ten-photos',
    topicId: 'memories',
    title: 'Look through ten photos',
    description:
      'Take ten photos, printed or on your phone. Pick the one you like best, and let go of any that are blurred or repeated.',
    estMinutes: 8,
  },
  {
    id: 'first-view',
    topicId: 'starting',
    title: 'Improve your first view',
    description:
      'Sit where you sleep and notice what you see first each morning. Make one small part of that view more restful.',
    estMinutes: 10,
  },
  {
    id: 'five-go-home',
    topicId: 'organising',
    title: 'Take five things home',
    description:
      'Find five things that belong in a different room. Carry each one all the way to its place before you pick up the next.',
    estMinutes: 7,
  },
  {
    id: 'easy-stretch',
    topicId: 'kindness',
    title: 'Loosen your shoulders',
    description:
      'Sitting or standing, roll your shoulders slowly, then open and close your hands. Move only as far as feels comfortable.',
    estMinutes: 3,
  },
  {
    id: 'out-of-the-door',
    topicId: 'letting-go',
    title: 'Finish one goodbye',
    description:
      'Is there something light that you have already decided to let go? Take it to the bin, the recycling or the car, without looking through it again.',
    estMinutes: 10,
  },
  {
    id: 'trailing-lead',
    topicId: 'safety',
    title: 'Tuck away one lead',
    description:
      'Look for a cable that crosses where you walk. Unplug it if it is not needed, or run it along the wall instead.',
    estMinutes: 5,
  },
  {
    id: 'old-manuals',
    topicId: 'paper',
    title: 'Check a few manuals',
    description:
      'Find some instruction booklets. Recycle any for things you no longer own, and keep the rest together.',
    estMinutes: 8,
  },
  {
    id: 'instead-list',
    topicId: 'acquiring',
    title: 'List three other pleasures',
    description:
      'Write down three things that lift your mood without bringing anything home. Keep the list beside your bank card.',
    estMinutes: 5,
  },
  {
    id: 'ask-the-family',
    topicId: 'memories',
    title: 'Ask before you save it',
    description:
      'Think of something you are keeping for someone else. Ask whether they would like it, and tell them that no is a fine answer.',
    estMinutes: 5,
  },
  {
    id: 'book-a-slot',
    topicId: 'starting',
    title: 'Book ten minutes with yourself',
    description:
      'Think about when you have the most energy. Write a ten-minute appointment at that time on your calendar for later this week.',
    estMinutes: 3,
  },
  {
    id: 'tins-together',
    topicId: 'organising',
    title: 'Put the tins together',
    description:
      'Gather food tins on to one shelf with the labels facing out. Put the ones to eat soonest at the front. Any that bulge, leak or have rusted aren’t safe to eat.',
    estMinutes: 12,
  },
  {
    id: 'plan-a-treat',
    topicId: 'kindness',
    title: 'Plan a treat that takes no room',
    description:
      'Choose something to look forward to this week, such as a film, a bath or a walk with someone. Pick the day for it.',
    estMinutes: 5,
  },
  {
    id: 'waiting-repair',
    topicId: 'letting-go',
    title: 'Decide about one repair',
    description:
      'Pick one thing that is waiting to be mended. Either put a date for mending it on your calendar, or excuse yourself from the job.',
    estMinutes: 5,
  },
  {
    id: 'bottom-step',
    topicId: 'safety',
    title: 'Free one step or doorway',
    description:
      'Choose the bottom stair, or a doorway if you have no stairs. Standing on level floor, move what is on it to somewhere you don’t walk.',
    estMinutes: 7,
  },
  {
    id: 'dates-to-calendar',
    topicId: 'paper',
    title: 'Move dates to your calendar',
    description:
      'Collect appointment cards and reminder notes. Copy the dates that are still to come on to one calendar, then recycle the scraps.',
    estMinutes: 8,
  },
  {
    id: 'empty-basket',
    topicId: 'acquiring',
    title: 'Empty an online basket',
    description:
      'Open a basket or wish list that you have saved. Remove whatever you had forgotten was there, then close the page.',
    estMinutes: 4,
  },
  {
    id: 'honour-by-doing',
    topicId: 'memories',
    title: 'Remember someone by doing',
    description:
      'Play their song, make their kind of sandwich or use their favourite saying. Spend a few minutes with them that way.',
    estMinutes: 10,
  },
  {
    id: 'top-layer',
    topicId: 'starting',
    title: 'Take just the top layer',
    description:
      'Find a low, steady pile. Decide about the top six things on it and leave everything below for another day.',
    estMinutes: 7,
  },
  {
    id: 'sock-pairs',
    topicId: 'organising',
    title: 'Match some socks',
    description:
      'Sit down with a handful of clean socks and pair what you can. Put the pairs where you get dressed.',
    estMinutes: 10,
  },
  {
    id: 'picture-a-morning',
    topicId: 'kindness',
    title: 'Picture an easy morning',
    description:
      'Close your eyes and imagine making breakfast at home with everything to hand. Write down the part you liked most.',
    estMinutes: 5,
  },
  {
    id: 'guess-the-feeling',
    topicId: 'letting-go',
    title: 'Test a prediction',
    description:
      'Choose a small thing to let go. Guess how uneasy you will feel in ten minutes, from 0 to 100. Let it go, wait, and compare.',
    estMinutes: 12,
  },
  {
    id: 'contact-card',
    topicId: 'safety',
    title: 'Write down who to ring',
    description:
      'Write the numbers of your doctor and one person you trust in large print. Put them where you, or a visitor, could find them quickly.',
    estMinutes: 5,
  },
  {
    id: 'paper-handful',
    topicId: 'paper',
    title: 'Sort a finger’s depth of paper',
    description:
      'Lift a stack of paper about as thick as your finger. Put each sheet into one of three groups: act on it, file it or recycle it.',
    estMinutes: 12,
  },
  {
    id: 'trace-an-arrival',
    topicId: 'acquiring',
    title: 'Trace how one thing arrived',
    description:
      'Pick up something that came home recently. Recall where you were and how you felt just before you got it. Simply notice, without blame.',
    estMinutes: 5,
  },
  {
    id: 'holiday-souvenir',
    topicId: 'memories',
    title: 'Pick one souvenir of a trip',
    description:
      'Gather a few maps, tickets or trinkets from the same trip. Choose the one that takes you back fastest, and decide about the others.',
    estMinutes: 10,
  },
  {
    id: 'revisit-a-patch',
    topicId: 'starting',
    title: 'Visit a patch you cleared',
    description:
      'Go back to a spot you have worked on, or one you like to keep free. Move along anything that has settled there since.',
    estMinutes: 5,
  },
  {
    id: 'small-tools',
    topicId: 'organising',
    title: 'Gather scissors and tape',
    description:
      'Collect the scissors and rolls of tape you can see. Put them in the first place you would think to look, and count how many you have.',
    estMinutes: 8,
  },
  {
    id: 'thank-someone',
    topicId: 'kindness',
    title: 'Thank someone who helped',
    description:
      'Think of a person who has been kind to you, lately or long ago. Tell them what a difference it made, or simply write it down.',
    estMinutes: 5,
  },
  {
    id: 'give-it-back',
    topicId: 'letting-go',
    title: 'Return something borrowed',
    description:
      'Find one thing that someone lent you. Send them a message to arrange giving it back, and put it ready to go.',
    estMinutes: 6,
  },
  {
    id: 'reach-a-window',
    topicId: 'safety',
    title: 'Open one window',
    description:
      'Choose the window that is easiest to get to. Move any small things in its way, check that it opens, and let the room air for a few minutes.',
    estMinutes: 8,
  },
  {
    id: 'one-list',
    topicId: 'paper',
    title: 'Turn many lists into one',
    description:
      'Gather a few old to-do lists. Copy what still matters on to a single page, and enjoy seeing what no longer does.',
    estMinutes: 10,
  },
  {
    id: 'other-route',
    topicId: 'acquiring',
    title: 'Plan a different way home',
    description:
      'Think of a place that is hard to pass without picking something up. Work out a pleasant route that misses it, ready for next time.',
    estMinutes: 5,
  },
  {
    id: 'earlier-chapter',
    topicId: 'memories',
    title: 'Thank an earlier chapter',
    description:
      'Find one thing from a job, a course or a hobby that has ended. Name what that time gave you. Then ask whether you need the thing to keep that.',
    estMinutes: 8,
  },
];
