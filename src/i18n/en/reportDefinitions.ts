export const reportDefinitions = {
  title: 'Definitions',
  cell: {
    term: 'Cell',
    text: 'The lot is divided into squares of {{cellSize}}. A cell belongs to the lot when its centre is inside the boundary, and is rolled when the drum moves over its centre at {{minSpeed}} or more.',
  },
  segment: {
    term: 'Cell',
    text: 'Each lane is divided into cells of {{cellSize}} length. The driver selects the lane; the distance follows from speed and time. In a lane that is wider than the drum, only the drum’s width counts as rolled.',
  },
  pass: {
    term: 'Pass',
    text: 'A pass is counted when the drum rolls a cell after at least 2 seconds away from it, or after a change of direction. The two drums of a tandem roller are one pass.',
  },
  stiffness: {
    term: 'Stiffness',
    text: 'The roller’s compaction value on the last pass with a valid reading. Readings of 0 and readings in static mode are not valid. Stiffness is not density.',
  },
  change: {
    term: 'Stiffness change',
    text: 'The difference between a cell’s last and first valid reading, as a percentage of the first. It needs valid readings from two passes.',
  },
  temperature: {
    term: 'Temperature',
    text: 'A cell meets the target when the pass that reaches the required number of passes, or a later one, is within the window. Until then, its latest temperature is judged.',
  },
  shares: {
    term: 'On target',
    text: 'A cell is on target when it meets every criterion. “{{lotCompliance}}” is cells on target ÷ all cells. “{{coverage}}” is rolled cells ÷ all cells. “{{compliance}}” is cells on target ÷ rolled cells. All three are rounded down.',
  },
  statistics: {
    term: 'Statistics',
    text: 'Stiffness, passes and temperature are taken over the rolled cells. Speed, frequency, amplitude and jump are taken over the measurements made while moving inside the lot, the last three without static mode. Recording time leaves out pauses and lost connections.',
  },
  notMeasured: {
    term: 'Not measured',
    text: 'A value that was not measured is shown as “—”. It meets no target and enters no statistic.',
  },
  maps: {
    term: 'Maps',
    text: 'Where cells are too small to print, a group of cells shows its worst class. The area of each class is always calculated from single cells. Colour classes do not affect the verdict.',
  },
  positions: {
    term: 'Positions and times',
    text: 'Coordinates are latitude and longitude in WGS 84. Position accuracy is the median of the receiver’s own estimates. Times are in the time zone {{timeZone}}.',
  },
  checksum: {
    term: 'Data checksum',
    text: 'Reports with the same checksum were made from the same lot data, targets, sessions and spot tests. It is not a digital signature.',
  },
  scope: {
    term: 'Scope',
    text: 'The verdict applies the targets and rules printed in this report. It does not state conformity with a standard.',
  },
};
