export const verification = {
  title: 'Verification',
  advisory: 'Advisory',
  status: { passed: 'Passed', failed: 'Failed', flagged: 'Review', notChecked: 'Not checked' },
  referenceKind: { plateLoadModulus: 'Plate load modulus', density: 'Degree of compaction' },
  method: {
    title: 'Method',
    finding: '{{actual}} of the lot is on target; {{required}} is required.',
    noLaneLength: 'The lot has no lane length, so the share of it that is on target is unknown.',
    rule: 'At least {{required}} of the whole lot must meet every target.',
  },
  gain: {
    title: 'Compaction gain',
    increasing: 'The last pass changed stiffness by {{change}}. More passes may still help.',
    converged: 'The last pass changed stiffness by {{change}}. More passes will not help.',
    loosening: 'The last pass changed stiffness by {{change}}. The layer may be loosening.',
    notMeasured: 'No part of the lot has stiffness readings from two passes.',
    rule: 'The mean change over the last pass should be below {{gain}}. A fall of more than {{loosening}} suggests loosening.',
  },
  weakAreas: {
    title: 'Weak areas',
    area: 'Area',
    minimum: 'Minimum',
    location: 'Location',
    none: 'No weak areas.',
    found_one: '{{count}} weak area of {{area}}.',
    found_other: '{{count}} weak areas, {{area}} in total.',
    truncated: 'The {{listedCount}} worst are listed.',
    notMeasured: 'This check needs a stiffness target and stiffness readings.',
    rule: 'Connected areas of {{area}} or more below the stiffness target, ranked by area × shortfall.',
  },
  calibration: {
    title: 'Calibration',
    passed:
      'The lot’s lower stiffness bound, {{bound}}, reaches the calibrated target of {{target}}.',
    failed:
      'The lot’s lower stiffness bound, {{bound}}, misses the calibrated target of {{target}}.',
    problem: {
      tooFewSpotTests: '{{testCount}} of the {{minTestCount}} spot tests needed.',
      noVariance: 'The spot tests do not differ. Test soft, medium and stiff places.',
      weakCorrelation:
        'The correlation is too weak: r is {{correlation}}, and {{minCorrelation}} is needed.',
      noRequiredValue: 'The required reference value has not been entered.',
      targetNotPositive: 'The required reference value gives no roller target above 0.',
    },
    rule: 'With at least {{minTestCount}} spot tests and r ≥ {{minCorrelation}}, mean stiffness − {{factor}} × standard deviation must reach the calibrated target.',
    line: 'Fitted line',
    correlation: 'Correlation r',
    requiredValue: 'Required reference value',
    rollerTarget: 'Calibrated target',
    lowerBound: 'Mean − {{factor}} × deviation',
  },
  spotTests: {
    title: 'Spot tests',
    count_one: '{{count}} spot test',
    count_other: '{{count}} spot tests',
    rollerValue: 'Roller value',
  },
};
