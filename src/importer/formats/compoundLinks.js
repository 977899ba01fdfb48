// The layout is specified in [MS-CFB]. A link is a 32-bit index, and a negative one ends a chain.
const HEADER_OFFSET = { SECTOR_SHIFT: 30, DIRECTORY_START: 48, DIFAT_START: 68, DIFAT_COUNT: 72 };
const HEADER_DIFAT = { OFFSET: 76, LINK_COUNT: 109 };
const ENTRY_OFFSET = { TREE_LINKS: 68, STREAM_START: 116, STREAM_SIZE: 120 };
const ENTRY_BYTES = 128;
const LINK_BYTES = 4;
// The left sibling, the right sibling and the first child.
const TREE_LINK_COUNT = 3;
const ROOT_ENTRY_INDEX = 0;
// A shorter stream is stored inside the root entry's stream, and its size bounds its chain.
const MIN_SECTOR_STREAM_BYTES = 4096;
// SheetJS copies a sector for each chain that reaches it. A valid file needs two or three copies.
const MAX_COPIES_PER_SECTOR = 16;

const followChain = (startIndex, getNextIndex) => {
  const indexes = new Set();
  for (let index = startIndex; index >= 0; index = getNextIndex(index)) {
    if (indexes.has(index)) throw new RangeError(`The chain from index ${startIndex} is cyclic`);
    indexes.add(index);
  }
  return [...indexes];
};

const openFile = bytes => {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const sectorBytes = 2 ** view.getUint16(HEADER_OFFSET.SECTOR_SHIFT, true);
  if (sectorBytes !== 512 && sectorBytes !== 4096) {
    throw new RangeError(`The sector size must be 512 or 4096, received ${sectorBytes}`);
  }
  const readLink = offset => view.getInt32(offset, true);
  return {
    sectorBytes,
    // The header occupies the space of one sector.
    sectorCount: Math.ceil(bytes.length / sectorBytes) - 1,
    getSectorOffset: index => (index + 1) * sectorBytes,
    readLink,
    readLinks: (offset, length) =>
      Array.from({ length }, (_, index) => readLink(offset + index * LINK_BYTES)),
  };
};

/** Returns the FAT, which holds the next sector of each sector. The DIFAT lists its sectors. */
const readAllocationTable = file => {
  const { sectorBytes, sectorCount, getSectorOffset, readLink, readLinks } = file;
  const linksPerSector = sectorBytes / LINK_BYTES;
  const difatSectorCount = readLink(HEADER_OFFSET.DIFAT_COUNT);
  if (difatSectorCount > sectorCount) {
    throw new RangeError(`The DIFAT has ${difatSectorCount} of ${sectorCount} sectors`);
  }

  const fatSectors = readLinks(HEADER_DIFAT.OFFSET, HEADER_DIFAT.LINK_COUNT);
  let difatSector = readLink(HEADER_OFFSET.DIFAT_START);
  for (let count = 0; count < difatSectorCount && difatSector >= 0; count += 1) {
    fatSectors.push(...readLinks(getSectorOffset(difatSector), linksPerSector));
    difatSector = fatSectors.pop();
  }
  return fatSectors
    .slice(0, Math.ceil(sectorCount / linksPerSector))
    .filter(sector => sector >= 0)
    .flatMap(sector => readLinks(getSectorOffset(sector), linksPerSector));
};

const readSectorEntries = ({ sectorBytes, getSectorOffset, readLink, readLinks }, sector) =>
  Array.from({ length: sectorBytes / ENTRY_BYTES }, (_, index) => {
    const offset = getSectorOffset(sector) + index * ENTRY_BYTES;
    return {
      treeLinks: readLinks(offset + ENTRY_OFFSET.TREE_LINKS, TREE_LINK_COUNT),
      streamStart: readLink(offset + ENTRY_OFFSET.STREAM_START),
      streamSize: readLink(offset + ENTRY_OFFSET.STREAM_SIZE),
    };
  });

const checkDirectoryTree = entries => {
  const parentIndexes = new Map();
  entries.forEach(({ treeLinks }, index) => {
    for (const link of treeLinks.filter(linkedIndex => linkedIndex > ROOT_ENTRY_INDEX)) {
      if (parentIndexes.has(link)) throw new RangeError(`Directory entry ${link} has two parents`);
      parentIndexes.set(link, index);
    }
  });

  entries.forEach(({ treeLinks }, index) => {
    const ancestorIndexes = followChain(index, childIndex => parentIndexes.get(childIndex));
    // Some writers fill unused entries with zeros, so only a descendant must not link to the root.
    if (treeLinks.includes(ROOT_ENTRY_INDEX) && ancestorIndexes.includes(ROOT_ENTRY_INDEX)) {
      throw new RangeError(`Directory entry ${index} links to the root entry`);
    }
  });
};

/**
 * Throws a `RangeError` if the sector chains or the directory of a compound file are cyclic or
 * overlap. SheetJS follows such links until it runs out of memory, or forever.
 */
export const checkCompoundLinks = bytes => {
  const file = openFile(bytes);
  const allocationTable = readAllocationTable(file);
  const visitedSectors = new Set();
  let copyCount = 0;
  const visitChain = startSector => {
    const sectors = followChain(startSector, sector => allocationTable[sector]);
    sectors.forEach(sector => visitedSectors.add(sector));
    copyCount += sectors.length;
    if (copyCount > MAX_COPIES_PER_SECTOR * file.sectorCount) {
      throw new RangeError(`The chains of ${file.sectorCount} sectors have ${copyCount} links`);
    }
    return sectors;
  };

  const directoryStart = file.readLink(HEADER_OFFSET.DIRECTORY_START);
  const entries = visitChain(directoryStart).flatMap(sector => readSectorEntries(file, sector));
  checkDirectoryTree(entries);

  // SheetJS starts a chain at each unvisited sector in this order, and then one for each stream.
  for (let offset = 1; offset < file.sectorCount; offset += 1) {
    const sector = (directoryStart + offset) % file.sectorCount;
    if (!visitedSectors.has(sector)) visitChain(sector);
  }
  for (const { streamStart, streamSize } of entries) {
    if (streamSize >= MIN_SECTOR_STREAM_BYTES) visitChain(streamStart);
  }
};
