.room-heading {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  margin-bottom: 12px;
}

.shots {
  display: grid;
  grid-auto-flow: dense;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  align-items: start;
  gap: 16px 8px;
}

.shot {
  display: grid;
  align-items: start;
  gap: 8px;
  font-size: 14px;
  break-inside: avoid;
}

.compared {
  grid-template-columns: repeat(2, minmax(0, 1fr));
}

.compared,
.compared figcaption {
  grid-column: span 2;
}

.shot p {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 8px;
}

.photo {
  position: relative;
}

.photo img {
  display: block;
  width: 100%;
  height: auto;
  border-radius: 12px;
  background: var(--inset);
}

.photo-label {
  position: absolute;
  top: 6px;
  left: 6px;
  padding: 0 6px;
  border-radius: 6px;
  background: #1a1c20;
  color: #fff;
  font-size: 11px;
  font-weight: 700;
  line-height: 20px;
}

.box {
  position: absolute;
  top: calc(var(--y) * 100%);
  left: calc(var(--x) * 100%);
  width: calc(var(--w) * 100%);
  height: calc(var(--h) * 100%);
  border: 2px solid #fa342c;
  border-radius: 8px;
  outline: 1.5px solid #fff;
}

.marker {
  width: 20px;
  border-radius: 50%;
  background: #ca1d13;
  color: #fff;
  font-size: 11px;
  font-weight: 700;
  line-height: 20px;
  text-align: center;
}

/* Outside the box's corner so that it hides no small box, but inside the photo and below its label. */
.photo .marker {
  position: absolute;
  top: max(30px, var(--y) * 100% - 16px);
  left: max(4px, var(--x) * 100% - 16px);
  outline: 1.5px solid #fff;
}

.minor .box {
  border: 2px dashed #ca901c;
}

.minor .marker {
  background: #fbdc65;
  color: #1a1c20;
}

.finding {
  margin-top: 8px;
}

.note {
  margin-top: 12px;
  padding: 14px;
  border-radius: 12px;
  background: var(--inset);
  font-size: 14px;
  break-inside: avoid;
}

.note p {
  margin-top: 2px;
}

.note-text {
  white-space: pre-line;
}

.note .photo {
  max-width: 160px;
  margin-top: 8px;
}

@media screen and (max-width: 699px) {
  /* The last of an odd number of single photos fills its row. */
  .shot:nth-child(odd of :not(.compared)):nth-last-child(1 of :not(.compared)) {
    grid-column: span 2;
  }
}

/* Floats and inline boxes, because the rows of a nested grid overlap the next room after a page break. */
@media print, (min-width: 700px) {
  .room {
    display: flow-root;
  }

  .room-heading,
  .notes {
    float: left;
    clear: left;
    width: 26%;
  }

  .room-heading {
    flex-direction: column;
    align-items: start;
    gap: 6px;
    margin-bottom: 0;
  }

  .shots {
    display: block;
    float: right;
    width: 73%;
    margin-bottom: -16px;
    font-size: 0;
    orphans: 1;
    widows: 1;
  }

  .shot {
    display: inline-grid;
    width: calc(33.3% - 8px);
    margin: 0 0 16px 8px;
    vertical-align: top;
  }

  .compared {
    width: calc(66.6% - 8px);
  }

  .compared:only-child {
    width: calc(100% - 8px);
  }
}
