package main

import (
	"cmp"
	"fmt"
	"io"
	"maps"
	"slices"
	"text/tabwriter"

	"tenfold/internal/nail"
)

// score holds the totals of one or more photos. A stray box is one that matches no nail of a labelled photo.
type score struct {
	photoCount, detectedPhotoCount, nailCount, centeredNailCount, strayBoxCount int
	totalIoU                                                                    float64
}

// scorePhoto matches boxes and nails one to one, in order of decreasing overlap.
func scorePhoto(boxes []nail.Box, nails []labelledNail) score {
	type pair struct {
		boxIndex, nailIndex int
		iou                 float64
	}
	var pairs []pair
	for boxIndex, box := range boxes {
		for nailIndex, labelled := range nails {
			pairs = append(pairs, pair{boxIndex, nailIndex, labelled.calculateIoU(box)})
		}
	}
	slices.SortFunc(pairs, func(first, second pair) int { return cmp.Compare(second.iou, first.iou) })

	result := score{photoCount: 1, detectedPhotoCount: min(len(boxes), 1), nailCount: len(nails)}
	matchedBoxes, matchedNails := map[int]bool{}, map[int]bool{}
	for _, match := range pairs {
		if match.iou == 0 || matchedBoxes[match.boxIndex] || matchedNails[match.nailIndex] {
			continue
		}
		matchedBoxes[match.boxIndex], matchedNails[match.nailIndex] = true, true
		result.totalIoU += match.iou
		if nails[match.nailIndex].isCenteredIn(boxes[match.boxIndex]) {
			result.centeredNailCount++
		}
	}
	if len(nails) > 0 {
		result.strayBoxCount = len(boxes) - len(matchedBoxes)
	}
	return result
}

// report holds a score for each group of photos.
type report map[string]score

func (r report) add(group string, addend score) {
	total := r[group]
	total.photoCount += addend.photoCount
	total.detectedPhotoCount += addend.detectedPhotoCount
	total.nailCount += addend.nailCount
	total.centeredNailCount += addend.centeredNailCount
	total.strayBoxCount += addend.strayBoxCount
	total.totalIoU += addend.totalIoU
	r[group] = total
}

func (r report) write(output io.Writer) error {
	table := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	fmt.Fprintln(table, "Group\tPhotos with boxes\tNail centres in a box\tMean IoU\tStray boxes")
	for _, group := range slices.Sorted(maps.Keys(r)) {
		total := r[group]
		nailColumns := "-\t-\t-"
		if nailCount := float64(total.nailCount); nailCount > 0 {
			nailColumns = fmt.Sprintf("%d/%d (%.1f%%)\t%.3f\t%d", total.centeredNailCount, total.nailCount,
				100*float64(total.centeredNailCount)/nailCount, total.totalIoU/nailCount, total.strayBoxCount)
		}
		fmt.Fprintf(table, "%s\t%d/%d\t%s\n", group, total.detectedPhotoCount, total.photoCount, nailColumns)
	}
	return table.Flush()
}
