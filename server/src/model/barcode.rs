/// Accepts EAN-13, UPC-A, EAN-8 and UPC-E.
pub(super) fn is_valid_barcode(barcode: &str) -> bool {
    let digits: Option<Vec<u32>> = barcode.chars().map(|digit| digit.to_digit(10)).collect();
    digits.is_some_and(|digits| match digits.len() {
        12 | 13 => has_valid_check_digit(&digits),
        8 => {
            has_valid_check_digit(&digits)
                || expand_upc_e(&digits).is_some_and(|upc_a| has_valid_check_digit(&upc_a))
        }
        _ => false,
    })
}

fn has_valid_check_digit(digits: &[u32]) -> bool {
    let weighted_digits = digits.iter().rev().zip([1, 3].iter().cycle());
    let sum: u32 = weighted_digits.map(|(digit, weight)| digit * weight).sum();
    sum.is_multiple_of(10)
}

/// A UPC-E check digit belongs to the UPC-A code that it abbreviates.
fn expand_upc_e(digits: &[u32]) -> Option<[u32; 12]> {
    let &[system @ (0 | 1), a, b, c, d, e, f, check] = digits else {
        return None;
    };
    Some(match f {
        0..=2 => [system, a, b, f, 0, 0, 0, 0, c, d, e, check],
        3 => [system, a, b, c, 0, 0, 0, 0, 0, d, e, check],
        4 => [system, a, b, c, d, 0, 0, 0, 0, 0, e, check],
        _ => [system, a, b, c, d, e, 0, 0, 0, 0, f, check],
    })
}
