export const scanner = {
  scanId: 'Scan ID',
  skip: 'Skip',
  typeInstead: 'Type the details instead',
  permissionReason:
    'Cipresso needs the camera to read a document. The photos are read on this device and deleted at once.',
  front: {
    eyebrow: 'Photo 1 of 2',
    title: 'Front of the document',
    hint: 'Identity card, licence, health card or the photo page of a passport. Avoid glare.',
  },
  back: {
    eyebrow: 'Photo 2 of 2',
    title: 'Now the other side',
    hint: 'The first side was read. Turn the document over: the other side confirms the details.',
  },
  problems: {
    illegible: {
      title: "Couldn't read the photo",
      message:
        'Hold still, a little further away if it looks blurred. In low light, turn on the torch.',
    },
    unknown_document: {
      title: 'No identity document found',
      message:
        'Try again with the whole document in view. For a foreign card, start with the side that has rows of <<<.',
    },
    same_side: {
      title: 'This is the same side again',
      message: 'Turn the document over, or skip this side.',
    },
    different_people: {
      title: 'These sides seem to be of two different people',
      message: "Check that it's the same document, or skip this side.",
    },
  },
  review: {
    title: 'Check the details',
    bothSides: 'Front and back',
    healthCard: 'Health card',
    healthCardNote:
      "A health card isn't an identity document, so it fills in personal details only.",
    document: 'Document',
    check: 'Check this against the document',
    chooseCentury: "The century wasn't read. Choose the year.",
    confidence: '{{field}}: {{percent}}% confidence',
    uncertainCount_one: '{{count}} field to check',
    uncertainCount_other: '{{count}} fields to check',
    replaces: 'Replaces “{{value}}”',
    removes: 'Removes “{{value}}”',
    keep: 'Keep',
    keepValue: 'Keep “{{value}}”',
    privacy: 'Read on this device. The photos are deleted.',
    scanAgain: 'Scan again',
  },
};
